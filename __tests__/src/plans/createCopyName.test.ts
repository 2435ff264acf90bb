import { createCopyName } from '@/src/plans/createCopyName';

it('marks the name as a copy', () => {
  expect(createCopyName('Heron')).toBe('Heron (copy)');
});

it('stays within the name limit', () => {
  expect(createCopyName('x'.repeat(40))).toBe(`${'x'.repeat(33)} (copy)`);
});

it('does not split a surrogate pair', () => {
  expect(createCopyName('𠮷'.repeat(20))).toBe(`${'𠮷'.repeat(16)} (copy)`);
});
