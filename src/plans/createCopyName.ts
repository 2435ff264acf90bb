// Names the duplicate of a plan.
import { MAX_TEXT_LENGTHS } from './planForm';

const COPY_SUFFIX = ' (copy)';
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

export function createCopyName(name: string): string {
  const prefix = name.slice(0, MAX_TEXT_LENGTHS.name - COPY_SUFFIX.length);
  return prefix.replace(TRAILING_HIGH_SURROGATE, '').trimEnd() + COPY_SUFFIX;
}
