import { readFileSync } from 'node:fs';

import { resolveCorpusPath } from '@/__tests__/support/corpus';
import { runWithEuropePmcServer } from '@/__tests__/support/europePmcServer';
import { createJats, listSentenceTexts } from '@/__tests__/support/researchPapers';
import { createPackText } from '@/scripts/research/createPackText';
import { evaluateQuestions, summarizeResults } from '@/scripts/research/evaluateQuestions';
import { fetchEuropePmcPapers } from '@/scripts/research/fetchEuropePmcPapers';
import { readLabelledQuestions } from '@/scripts/research/labelledQuestions';
import { requireOpenLicence } from '@/scripts/research/licences';
import { listAcceptedPapers } from '@/scripts/research/paperResult';
import { parseJats } from '@/scripts/research/parseJats';
import { parseText } from '@/scripts/research/parseText';
import { readLocalPapers } from '@/scripts/research/readLocalPapers';
import { openLibrary } from '@/src/research/openLibrary';

function readCorpusFile(...segments) {
  return readFileSync(resolveCorpusPath('research-library', ...segments), 'utf8');
}

/** Independent of the builder's XML parser. */
function removeMarkup(xml) {
  const namedEntities = { lt: '<', gt: '>', amp: '&', quot: '"', apos: "'" };
  return xml
    .replace(/<[^>]+>/g, '')
    .replace(/&#(x?[\da-f]+);/gi, (_entity, code) => String.fromCodePoint(Number(`0${code}`)))
    .replace(/&(\w+);/g, (_entity, name) => namedEntities[name]);
}

/** Ignores spacing, and whether a digit or a minus sign is raised. */
function normalizeTypography(text) {
  return text.normalize('NFKC').replace(/[−–]/g, '-').replace(/\s/g, '');
}

const entries = JSON.parse(readCorpusFile('papers', 'papers.json'));

describe.each(entries.filter((entry) => entry.format === 'jats'))('$file', ({ file }) => {
  const xml = readCorpusFile('papers', file);

  it('yields sentences that are all in the article', () => {
    const sourceText = normalizeTypography(removeMarkup(xml));
    const sentences = listSentenceTexts(parseJats(xml).sections);
    expect(sentences.length).toBeGreaterThan(10);
    expect(sentences.filter((text) => !sourceText.includes(normalizeTypography(text)))).toEqual([]);
  });

  it('has its CC BY licence recognised', () => {
    expect(requireOpenLicence(parseJats(xml).licenceStatement)).toMatch(/^CC BY/);
  });
});

it.each(entries.filter((entry) => entry.format === 'text'))(
  'yields only exact substrings of $file',
  ({ file }) => {
    const sourceText = readCorpusFile('papers', file);
    const sentences = listSentenceTexts(parseText(sourceText));
    expect(sentences.length).toBeGreaterThan(10);
    expect(sentences.filter((text) => !sourceText.includes(text))).toEqual([]);
  },
);

it('accepts only the open CC BY record of a recorded Europe PMC response', async () => {
  const records = JSON.parse(readCorpusFile('europe-pmc', 'search-core.json')).resultList.result;
  const manifestEntries = records.map(({ doi }) => ({ doi, topics: [] }));
  const results = [];
  await runWithEuropePmcServer({ records, fullText: createJats() }, async ({ baseUrl }) => {
    for await (const result of fetchEuropePmcPapers(manifestEntries, {
      baseUrl,
      requestIntervalMs: 0,
    })) {
      results.push(result);
    }
  });
  expect(listAcceptedPapers(results).map((paper) => paper.reference.id)).toEqual(['PMC12174270']);
});

describe("the corpus's own questions", () => {
  let summary;

  beforeAll(async () => {
    const papers = listAcceptedPapers(
      await readLocalPapers(resolveCorpusPath('research-library', 'papers')),
    );
    const labels = readLabelledQuestions(resolveCorpusPath('research-library', 'questions.json'));
    summary = summarizeResults(evaluateQuestions(openLibrary(createPackText(papers)), labels));
  });

  it('get a correct sentence in at least 80 % of answerable cases', () => {
    expect(summary.hitCount / summary.answerableCount).toBeGreaterThanOrEqual(0.8);
  });

  it('are refused in at least 90 % of the other cases', () => {
    expect(summary.correctRefusalCount / summary.expectedRefusalCount).toBeGreaterThanOrEqual(0.9);
  });
});
