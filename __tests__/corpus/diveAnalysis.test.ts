import { readFileSync } from 'node:fs';

import { resolveCorpusPath } from '@/__tests__/support/corpus';
import { analyzeDiveSequence } from '@/src/decompression/analyzeDiveSequence';
import { parseDiveFile } from '@/src/diveImport/parseDiveFile';
import { renderDivesHtml } from '@/src/dives/renderDivesHtml';
import { calculateSurfacedAt } from '@/src/dives/surfacing';

const readCorpusFile = (fileName) => readFileSync(resolveCorpusPath('dive-logs/files', fileName));

const importedFileNames = JSON.parse(readCorpusFile('expected.json'))
  .files.filter(({ outcome }) => outcome === 'import')
  .map(({ file }) => file);

it.each(importedFileNames)('analyses and draws every dive of %s', (fileName) => {
  const dives = [...parseDiveFile(new Uint8Array(readCorpusFile(fileName)), fileName)]
    .flatMap(({ dive }) => dive ?? [])
    .sort((left, right) => left.startAt.localeCompare(right.startAt));
  const analyzedDives = analyzeDiveSequence(dives, { gfLow: 30, gfHigh: 85 }).map(
    (result, index) => ({
      dive: { ...dives[index], surfacedAt: calculateSurfacedAt(dives[index]) },
      result,
    }),
  );

  const html = renderDivesHtml(analyzedDives, 'metres');

  expect(html.match(/<svg/g)).toHaveLength(dives.length);
  expect(html.match(/NaN|Infinity|undefined/)).toBeNull();
});
