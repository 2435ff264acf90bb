// `npm run pack:evaluate`: builds a pack from local papers and asks it labelled questions.
import { parseArgs } from 'node:util';

import { openLibrary } from '@/src/research/openLibrary';

import { createPackText } from './createPackText';
import { evaluateQuestions, summarizeResults } from './evaluateQuestions';
import { fitWeights } from './fitWeights';
import { readLabelledQuestions } from './labelledQuestions';
import { listAcceptedPapers } from './paperResult';
import { readLocalPapers } from './readLocalPapers';
import { runCommand } from './runCommand';

const USAGE =
  'Usage: npm run pack:evaluate -- <papers directory> <questions.json>... [--list-failures] [--fit-weights]';

async function evaluatePack(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      // Off by default, so that measuring a test set does not reveal what to tune.
      'list-failures': { type: 'boolean' },
      'fit-weights': { type: 'boolean' },
    },
  });
  if (positionals.length < 2) throw new Error(USAGE);

  const [papersDirectory, ...questionsPaths] = positionals;
  const labels = questionsPaths.flatMap(readLabelledQuestions);
  const papers = listAcceptedPapers(await readLocalPapers(papersDirectory));
  const library = openLibrary(createPackText(papers));
  const results = evaluateQuestions(library, labels);

  if (options['fit-weights']) console.log(JSON.stringify(fitWeights(library, labels), null, 2));
  if (options['list-failures']) {
    for (const { outcome, question } of results) {
      if (outcome === 'wrong_answer' || outcome === 'wrong_refusal')
        console.log(`${outcome}: ${question}`);
    }
  }
  console.log(JSON.stringify(summarizeResults(results)));
}

runCommand(evaluatePack);
