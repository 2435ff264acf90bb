export const RESEARCH_SCHEMA = '';
