// Turns the accepted papers into a pack whose version is a hash of its content.
import { createHash } from 'node:crypto';

import { MAX_PACK_BYTES } from '@/src/research/packFailure';

import { assemblePack } from './assemblePack';
import type { SourcePaper } from './sourcePaper';

const VERSION_LENGTH = 12;

export function createPackText(papers: SourcePaper[], exampleQuestions: string[] = []): string {
  if (papers.length === 0) throw new Error('No paper was accepted, so there is no pack');

  const packText = assemblePack(papers, { exampleQuestions, calculateVersion });
  const byteCount = Buffer.byteLength(packText);
  if (byteCount > MAX_PACK_BYTES) {
    throw new Error(`byteCount=${byteCount} exceeds MAX_PACK_BYTES=${MAX_PACK_BYTES}`);
  }
  return packText;
}

function calculateVersion(content: string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, VERSION_LENGTH);
}
