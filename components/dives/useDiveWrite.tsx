// Runs a database write for a dive screen, and keeps a failure on hand for the screen to show.
import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useStorage } from '@/src/context/StorageContext';
import { isStorageFullError } from '@/src/storage/isStorageFullError';
import type { SqlOperation } from '@/src/storage/runTransaction';

interface DiveWrite {
  runWrite: <Result>(
    operation: SqlOperation<Result>,
    onSaved: (result: Result) => void,
  ) => Promise<void>;
  failureMessage: string | null;
  failureNotice: ReactElement | null;
}

export function useDiveWrite(): DiveWrite {
  const { database } = useStorage();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function reportFailure(error: unknown): void {
    setFailureMessage(
      isStorageFullError(error)
        ? 'This phone’s storage is full. Free some space, then try again.'
        : 'Something went wrong. Try again.',
    );
  }

  return {
    runWrite(operation, onSaved) {
      setFailureMessage(null);
      return database.write(operation).then(onSaved, reportFailure);
    },
    failureMessage,
    failureNotice: failureMessage ? (
      <Notice tone="emergency" title="Not saved" message={failureMessage} isAnnounced />
    ) : null,
  };
}
