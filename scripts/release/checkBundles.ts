// Exports the production bundles for both platforms, prints their sizes, and fails if one is over
// the limit or contains a module from dev/.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const MAX_BUNDLE_MB = 10;

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
execFileSync(
  'npx',
  ['expo', ...exportArguments, ...(canCompileBytecode ? [] : ['--no-bytecode'])],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);

for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB, ${sources.length} modules`);

  assert.ok(sources.includes('/app/App.tsx'), `${platform} source map does not list /app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );
  assert.ok(sizeMb < MAX_BUNDLE_MB, `${platform} sizeMb=${sizeMb} is above ${MAX_BUNDLE_MB}`);
}
