// Looks up the published sources that cards and the neuro exam cite.
import type { Source } from './types';

export function listSources(): Source[] {
  // Required on first use, to keep the file out of the first frame.
  return require('@/assets/data/sources.json');
}

export function getSource(sourceId: string): Source {
  const source = listSources().find(({ id }) => id === sourceId);
  if (!source) throw new Error(`sourceId=${sourceId} is not in sources.json`);
  return source;
}

/** Returns dated sources first, and otherwise keeps the order of `sourceIds`. */
export function getOrderedSources(sourceIds: readonly string[]): Source[] {
  const sources = sourceIds.map(getSource);
  return [
    ...sources.filter(({ year }) => year !== null),
    ...sources.filter(({ year }) => year === null),
  ];
}

export function formatSourceLabel({ shortPublisher, year }: Source): string {
  return `${shortPublisher}, ${year ?? 'undated'}`;
}
