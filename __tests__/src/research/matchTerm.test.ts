import { matchTerm } from '@/src/research/matchTerm';

it('ranks the exact term above a longer form of it', () => {
  const matches = matchTerm('shallow', ['shallowest', 'shallow']);
  expect(matches.map((match) => match.term)).toEqual(['shallow', 'shallowest']);
});

it('does not match a term inside an unrelated word', () => {
  expect(matchTerm('ear', ['heart', 'earli'])).toEqual([]);
});
