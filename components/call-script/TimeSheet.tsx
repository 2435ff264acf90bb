// The editor of a past time: one tap for a recent one, or the system's picker.
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TileGrid } from '@/components/ui/TileGrid';
import { resolvePastTime } from '@/src/callScript/resolvePastTime';
import { useServices } from '@/src/context/ServicesContext';
import { MS_PER_MINUTE } from '@/src/time/timestamp';

interface TimeSheetProps {
  title: string;
  savedTimeMs: number | undefined;
  /** `undefined` clears the time. */
  onSave: (timeMs: number | undefined) => void;
  onClose: () => void;
}

const MINUTES_AGO_CHOICES = [0, 10, 30, 60];

export function TimeSheet({ title, savedTimeMs, onSave, onClose }: TimeSheetProps): ReactElement {
  const { clock, DateTimePicker } = useServices();
  // The dates are fixed on opening, because a new value would reset the picker under the finger.
  const [picker, setPicker] = useState<{
    mode: 'time' | 'datetime';
    value: Date;
    maximumDate?: Date;
  } | null>(null);
  const [isFutureRejected, setIsFutureRejected] = useState(false);
  const getNowMs = (): number => clock.getTimestamp().epochMs;

  function openPicker(mode: 'time' | 'datetime'): void {
    const maximumDate = mode === 'datetime' ? new Date(getNowMs()) : undefined;
    setPicker({ mode, value: new Date(savedTimeMs ?? getNowMs()), maximumDate });
  }

  function confirmPicker(date: Date): void {
    setPicker(null);
    const timeMs = picker?.mode === 'time' ? resolvePastTime(date, getNowMs()) : date.getTime();
    // Android limits the day, but not the time on that day.
    if (timeMs > getNowMs()) setIsFutureRejected(true);
    else onSave(timeMs);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {isFutureRejected && (
        <Notice message="That time is in the future. Choose an earlier one." isAnnounced />
      )}
      <TileGrid columnCount={2}>
        {MINUTES_AGO_CHOICES.map((minutesAgo) => (
          <ActionButton
            key={minutesAgo}
            label={minutesAgo === 0 ? 'Now' : `${minutesAgo} min ago`}
            appearance="tint"
            onPress={() => onSave(getNowMs() - minutesAgo * MS_PER_MINUTE)}
          />
        ))}
        <ActionButton label="Pick a time" appearance="outline" onPress={() => openPicker('time')} />
        <ActionButton
          label="Earlier day"
          appearance="outline"
          onPress={() => openPicker('datetime')}
        />
      </TileGrid>
      {savedTimeMs !== undefined && (
        <ActionButton
          label="Clear the time"
          appearance="outline"
          onPress={() => onSave(undefined)}
        />
      )}
      {picker && (
        <DateTimePicker
          isVisible
          {...picker}
          onConfirm={confirmPicker}
          onCancel={() => setPicker(null)}
        />
      )}
    </Sheet>
  );
}
