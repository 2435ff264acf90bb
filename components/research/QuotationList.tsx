// An answer: its quotations, any spelling that was corrected, and how to read it.
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { Quotation } from '@/src/research/createQuotations';
import type { SpellingCorrection } from '@/src/research/parseQuestion';
import { formatCount } from '@/src/text/formatCount';

import { FirstAidRow } from './FirstAidRow';
import { QuotationCard } from './QuotationCard';

interface QuotationListProps {
  quotations: Quotation[];
  corrections: SpellingCorrection[];
}

export function QuotationList({ quotations, corrections }: QuotationListProps): ReactElement {
  const summary = `${formatCount(quotations.length, 'quotation')} from the papers`;
  useAnnouncement(summary);
  const correctionText = corrections
    .map(({ typedWord, correctedWord }) => `“${typedWord}” as “${correctedWord}”`)
    .join(' and ');

  return (
    <>
      {corrections.length > 0 && <Notice tone="primary" message={`Read ${correctionText}.`} />}
      <SectionLabel>{summary}</SectionLabel>
      {quotations.map((quotation, index) => (
        <QuotationCard key={index} quotation={quotation} />
      ))}
      <Notice
        tone="neutral"
        title="Quotations, not advice"
        message="They are found by matching words. They may be out of date, written for doctors or about a different situation."
      />
      <FirstAidRow />
    </>
  );
}
