import { requireOpenLicence } from '@/scripts/research/licences';

it.each([
  ['CC-BY-2.0', 'CC BY 2.0'],
  ['https://creativecommons.org/licenses/by/4.0/', 'CC BY 4.0'],
  ['under the terms of the Creative Commons Attribution License', 'CC BY'],
  ['licenses/by/2.0, and publicdomain/zero/1.0 applies to the data', 'CC BY 2.0'],
  ['CC0-1.0', 'CC0'],
  ['US-Government-public-domain', 'Public domain'],
])('accepts "%s" as %s', (statement, expectedName) => {
  expect(requireOpenLicence(statement)).toBe(expectedName);
});

it.each([
  'CC-BY-NC-ND-4.0',
  'cc by-sa',
  'https://creativecommons.org/licenses/by-nd/4.0/',
  'Creative Commons Attribution Non-Commercial License',
  'Creative Commons Attribution Non‐Commercial License, with a typographic hyphen',
  'all-rights-reserved',
  'not in the public domain',
  '',
])('rejects "%s"', (statement) => {
  expect(() => requireOpenLicence(statement)).toThrow('is not CC BY, CC0 or public domain');
});
