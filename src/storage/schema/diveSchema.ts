export const DIVE_SCHEMA = '';
