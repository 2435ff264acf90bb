export const PLAN_SCHEMA = '';
