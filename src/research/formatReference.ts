// The short and full forms of a paper's reference.
import type { PaperReference } from './packFormat';

/** For example "Smith A et al., 2017". */
export function formatAuthorsAndYear({ authors, year }: PaperReference): string {
  const authorText = authors.length > 2 ? `${authors[0]} et al.` : authors.join(' and ');
  return `${authorText || 'No author named'}, ${year ?? 'undated'}`;
}

export function formatFullReference(reference: PaperReference): string {
  const { authors, title, journal, year, doi, pmcid, licence } = reference;
  return [authors.join(', '), title, journal, year?.toString(), doi ? `doi:${doi}` : pmcid, licence]
    .filter((part): part is string => Boolean(part))
    .map((part) => (/[.?!]$/.test(part) ? part : `${part}.`))
    .join(' ');
}
