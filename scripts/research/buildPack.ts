// `npm run pack:build`: builds the research pack and reports each paper that it accepts or skips.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createPackText } from './createPackText';
import { fetchEuropePmcPapers } from './fetchEuropePmcPapers';
import type { PaperResult } from './paperResult';
import { readLocalPapers } from './readLocalPapers';
import { readManifest } from './readManifest';
import { runCommand } from './runCommand';
import type { SourcePaper } from './sourcePaper';

const USAGE = `Usage: npm run pack:build -- [papers directory] [options]

With no directory, fetches the manifest's papers from Europe PMC. With a directory, reads its
papers.json and uses no network, unless --manifest is also given.

  --manifest <file>   default: scripts/research/manifest.json
  --output <file>     default: packs/research-pack.json
  --base-url <url>    default: the Europe PMC REST API`;

const REQUEST_INTERVAL_MS = 1000;

async function buildPack(): Promise<void> {
  const { values: options, positionals: papersDirectories } = parseArgs({
    allowPositionals: true,
    options: {
      manifest: { type: 'string' },
      output: { type: 'string', default: 'packs/research-pack.json' },
      'base-url': { type: 'string', default: 'https://www.ebi.ac.uk/europepmc/webservices/rest' },
      help: { type: 'boolean' },
    },
  });
  if (options.help) return console.log(USAGE);

  const manifest = readManifest(options.manifest);
  const papersById = new Map<string, SourcePaper>();
  for (const papersDirectory of papersDirectories) {
    for (const result of await readLocalPapers(papersDirectory)) recordResult(result, papersById);
  }
  if (papersDirectories.length === 0 || options.manifest) {
    const service = { baseUrl: options['base-url'], requestIntervalMs: REQUEST_INTERVAL_MS };
    for await (const result of fetchEuropePmcPapers(manifest.papers, service)) {
      recordResult(result, papersById);
    }
  }

  const packText = createPackText([...papersById.values()], manifest.exampleQuestions);
  mkdirSync(path.dirname(options.output), { recursive: true });
  writeFileSync(options.output, packText);
  console.log(
    `Wrote ${options.output}: paperCount=${papersById.size}, byteCount=${Buffer.byteLength(packText)}`,
  );
}

function recordResult(result: PaperResult, papersById: Map<string, SourcePaper>): void {
  if (result.kind === 'skipped') return console.log(`skipped  ${result.paperId}: ${result.reason}`);

  const { id, licence, title } = result.paper.reference;
  if (papersById.has(id)) return console.log(`skipped  ${id}: duplicate of an accepted paper`);
  papersById.set(id, result.paper);
  console.log(`accepted ${id} (${licence}): ${title}`);
}

runCommand(buildPack);
