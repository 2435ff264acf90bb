import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { OPEN_RECORD, runWithEuropePmcServer } from '@/__tests__/support/europePmcServer';
import { askForSentences, createJats, REFERENCE } from '@/__tests__/support/researchPapers';
import { openLibrary } from '@/src/research/openLibrary';

const SENTENCE = 'Shivering is an early sign of hypothermia.';
const LOCAL_ENTRY = { ...REFERENCE, file: 'paper.txt', format: 'text' };

let directory;
let packPath;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'topside-pack-'));
  packPath = path.join(directory, 'output', 'pack.json');
  writeFileSync(path.join(directory, 'paper.txt'), SENTENCE);
  writeJson('papers.json', [LOCAL_ENTRY]);
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeJson(fileName, value) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, JSON.stringify(value));
  return filePath;
}

function runScript(scriptName, ...scriptArguments) {
  const scriptPath = `scripts/research/${scriptName}.ts`;
  return promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments]);
}

function askBuiltPack(question) {
  return askForSentences(openLibrary(readFileSync(packPath, 'utf8')), question);
}

describe('pack:build', () => {
  it('builds a searchable pack from a directory', async () => {
    await runScript('buildPack', directory, '--output', packPath);
    expect(askBuiltPack('signs of hypothermia')).toEqual([SENTENCE]);
  });

  it('builds a searchable pack from a manifest', async () => {
    const manifestPath = writeJson('manifest.json', { papers: [{ pmcid: 'PMC1', topics: [] }] });
    const fullText = createJats({ body: `<p>${SENTENCE}</p>` });
    await runWithEuropePmcServer({ records: [OPEN_RECORD], fullText }, ({ baseUrl }) =>
      runScript(
        'buildPack',
        '--manifest',
        manifestPath,
        '--base-url',
        baseUrl,
        '--output',
        packPath,
      ),
    );
    expect(askBuiltPack('signs of hypothermia')).toEqual([SENTENCE]);
  });

  it('reports a skipped paper with the reason', async () => {
    writeJson('papers.json', [LOCAL_ENTRY, { ...LOCAL_ENTRY, id: 'paper-2', licence: 'CC-BY-NC' }]);
    const { stdout } = await runScript('buildPack', directory, '--output', packPath);
    expect(stdout).toContain('skipped  paper-2: licence="CC-BY-NC" is not CC BY');
  });

  it('fails with the name of an invalid field in papers.json', async () => {
    writeJson('papers.json', [{ ...LOCAL_ENTRY, format: 'pdf' }]);
    await expect(runScript('buildPack', directory, '--output', packPath)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('[0].format'),
    });
  });
});

describe('pack:evaluate', () => {
  it('prints the counts as one JSON line', async () => {
    const answerable = { expected: 'answer', paperIds: ['paper-1'], keyTerms: ['SHIVERING'] };
    const questionsPath = writeJson('questions.json', {
      questions: [
        { ...answerable, question: 'signs of hypothermia' },
        { ...answerable, question: 'signs of hypothermia', paperIds: ['paper-2'] },
        { ...answerable, question: 'goosebumps' },
        { expected: 'refuse', question: 'how do I cook pasta' },
        { expected: 'refuse', question: 'hypothermia' },
      ],
    });
    const { stdout } = await runScript('evaluatePack', directory, questionsPath);
    expect(JSON.parse(stdout)).toEqual({
      hitCount: 1,
      answerableCount: 3,
      correctRefusalCount: 1,
      expectedRefusalCount: 2,
      wrongAnswerCount: 2,
    });
  });
});
