// Says whether the casualty's last dive is in the call script, and with what surfacing time.
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { useServices } from '@/src/context/ServicesContext';
import { formatDiveDateTime } from '@/src/dives/diveFormat';
import { convertTimestampToWallClock } from '@/src/dives/wallClock';

interface ScriptStatusNoticeProps {
  isConfirmed: boolean;
  surfacedAtMs: number | undefined;
  onEditTime: () => void;
}

export function ScriptStatusNotice({
  isConfirmed,
  surfacedAtMs,
  onEditTime,
}: ScriptStatusNoticeProps): ReactElement {
  const { clock } = useServices();
  if (!isConfirmed) {
    return (
      <Notice
        title="Not in the call script yet"
        message="First check when they surfaced from the last dive."
      >
        <TextLink label="Confirm surfacing time" onPress={onEditTime} />
      </Notice>
    );
  }
  const message =
    surfacedAtMs === undefined
      ? 'The surfacing time is not known.'
      : `Surfaced ${formatDiveDateTime(convertTimestampToWallClock({ ...clock.getTimestamp(), epochMs: surfacedAtMs }))}.`;
  return (
    <Notice tone="success" title="In the call script and the report" message={message} isAnnounced>
      <TextLink label="Change surfacing time" onPress={onEditTime} />
    </Notice>
  );
}
