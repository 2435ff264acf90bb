// Loads the phone owner's log, newest day first, and more of it as the list scrolls.
import { useCallback, useState } from 'react';

import { useStorage } from '@/src/context/StorageContext';
import { FIRST_PAGE_DAY_COUNT, type LogPage, selectLogPage } from '@/src/storage/diveDayRepository';

import { useLoadOnFocus } from './useLoadOnFocus';

export function useDiveLog(): ReturnType<typeof useLoadOnFocus<LogPage>> & {
  loadMore: () => void;
  /** Null selects the whole log. */
  selectMonth: (month: string | null) => void;
} {
  const { database } = useStorage();
  const [dayLimit, setDayLimit] = useState(FIRST_PAGE_DAY_COUNT);
  const [month, setMonth] = useState<string | null>(null);
  const load = useLoadOnFocus(
    useCallback(
      () => database.read((connection) => selectLogPage(connection, dayLimit, month)),
      [database, dayLimit, month],
    ),
  );

  // Each load reads from the newest day, so doubling keeps the total work linear.
  function loadMore(): void {
    if (load.status === 'ready' && load.data.days.length === dayLimit) setDayLimit(dayLimit * 2);
  }

  return { ...load, loadMore, selectMonth: setMonth };
}
