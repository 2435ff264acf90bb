// `npm run pack:evaluate`: builds a pack from local papers and asks it labelled questions.
import { parseArgs } from 'node:util';

import { openLibrary } from '@/src/research/openLibrary';

import { createPackText } from './createPackText';
import { evaluateQuestions, summarizeResults } from './evaluateQuestions';
import { listAcceptedPapers } from './paperResult';
import { readLocalPapers } from './readLocalPapers';
import { runCommand } from './runCommand';

const USAGE =
  'Usage: npm run pack:evaluate -- <papers directory> <questions.json> [--list-failures]';

async function evaluatePack(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    // Off by default, so that measuring a held-out set does not reveal what to tune.
    options: { 'list-failures': { type: 'boolean' } },
  });
  if (positionals.length !== 2) throw new Error(USAGE);

  const [papersDirectory, questionsPath] = positionals;
  const papers = listAcceptedPapers(await readLocalPapers(papersDirectory));
  const results = evaluateQuestions(openLibrary(createPackText(papers)), questionsPath);

  if (options['list-failures']) {
    for (const { outcome, question } of results) {
      if (outcome === 'wrong_answer' || outcome === 'wrong_refusal')
        console.log(`${outcome}: ${question}`);
    }
  }
  console.log(JSON.stringify(summarizeResults(results)));
}

runCommand(evaluatePack);
