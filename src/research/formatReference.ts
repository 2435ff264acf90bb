// Formats where a quotation comes from: its headings and its paper's reference.
import type { PaperReference } from './packFormat';

/** For example "Smith A et al., 2017". */
export function formatAuthorsAndYear({ authors, year }: PaperReference): string {
  const authorText = authors.length > 2 ? `${authors[0]} et al.` : authors.join(' and ');
  return `${authorText || 'No author named'}, ${year ?? 'undated'}`;
}

export function formatFullReference(reference: PaperReference): string {
  const { authors, title, licence } = reference;
  return joinAsSentences([authors.join(', '), title, ...listSourceParts(reference), licence]);
}

/** The full reference without its title and licence. */
export function formatPublicationDetails(reference: PaperReference): string {
  return joinAsSentences([reference.authors.join(', '), ...listSourceParts(reference)]);
}

/** The two innermost headings, since one alone ("Fluids") may not name the subject. */
export function formatHeadings(headings: string[]): string {
  return headings
    .slice(-2)
    .map((heading) => heading.replace(/\.$/, ''))
    .join(' › ');
}

function listSourceParts({ journal, year, doi, pmcid }: PaperReference): string[] {
  return [journal, year, doi ? `doi:${doi}` : pmcid].map((part) => String(part ?? ''));
}

function joinAsSentences(parts: string[]): string {
  return parts
    .filter((part) => part !== '')
    .map((part) => (/[.?!]$/.test(part) ? part : `${part}.`))
    .join(' ');
}
