// Locates the third-party files that the corpus tests read in place.
import path from 'node:path';

export function resolveCorpusPath(...segments) {
  const corpusDirectory = process.env.CORPUS_DIRECTORY;
  if (!corpusDirectory) throw new Error('CORPUS_DIRECTORY is not set');
  return path.resolve(corpusDirectory, ...segments);
}
