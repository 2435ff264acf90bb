// Writes the region boundaries and the gazetteer to assets/data/generated/.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildBoundaries } from './buildBoundaries';
import { buildGazetteer } from './buildGazetteer';

const OUTPUT_DIRECTORY = 'assets/data/generated';

function writeAsset(fileName: string, content: unknown): void {
  const json = JSON.stringify(content);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${json}\n`);
  console.log(`${fileName}: ${Buffer.byteLength(json)} bytes`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeAsset('boundaries.json', buildBoundaries());
writeAsset('gazetteer.json', buildGazetteer());
