// Says why a PDF could not be shared or printed, and offers Retry.
import type { ReactElement } from 'react';

import type { PdfFailure } from '@/src/hooks/usePdfExport';

import { Notice } from './Notice';
import { TextLink } from './TextLink';

export function PdfFailureNotice({ failure }: { failure: PdfFailure }): ReactElement {
  const message = failure.isStorageFull
    ? 'Phone storage is full. Free some space, then try again.'
    : 'The phone could not make or send the file. Nothing is lost.';
  return (
    <Notice tone="emergency" title="The PDF failed" message={message} isAnnounced>
      <TextLink label="Retry" icon="refresh" onPress={failure.retry} />
    </Notice>
  );
}
