// One event of the timeline: its time, a dot on the rail, its title and its detail.
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles, usePalette } from '@/src/hooks/usePalette';
import { describeEvent } from '@/src/incident/describeEvent';
import type { EventKind, IncidentEvent } from '@/src/incident/incident';
import {
  formatCalendarDate,
  formatClockTime,
  formatUtcOffset,
  type Timestamp,
} from '@/src/time/timestamp';
import { radius, spacing, type Tone } from '@/src/ui/tokens';

interface TimelineEntryProps {
  event: IncidentEvent;
  incidentStart: Timestamp;
  isUnsaved: boolean;
  isLast: boolean;
}

const DOT_TONES: Partial<Record<EventKind, Tone>> = {
  call: 'hotline',
  cpr_start: 'emergency',
  doctor_said: 'primary',
  oxygen_start: 'success',
  shock: 'emergency',
  treatment: 'success',
};

function selectDotTone({ kind, neuroResult }: IncidentEvent): Tone {
  return neuroResult?.result === 'abnormal' ? 'emergency' : (DOT_TONES[kind] ?? 'neutral');
}

/** The date and the UTC offset, each only where it differs from the incident's start. */
function formatTimeQualifier(at: Timestamp, incidentStart: Timestamp): string {
  const date = formatCalendarDate(at);
  return [
    date !== formatCalendarDate(incidentStart) && date,
    at.utcOffsetMinutes !== incidentStart.utcOffsetMinutes && formatUtcOffset(at.utcOffsetMinutes),
  ]
    .filter(Boolean)
    .join(', ');
}

export const TimelineEntry = memo(function TimelineEntry({
  event,
  incidentStart,
  isUnsaved,
  isLast,
}: TimelineEntryProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { title, detail } = describeEvent(event);
  const time = formatClockTime(event.at);
  const timeQualifier = formatTimeQualifier(event.at, incidentStart);
  const saveStatus = isUnsaved ? 'Not saved yet' : '';

  return (
    <View
      accessible
      role="listitem"
      accessibilityLabel={[time, timeQualifier, title, detail, saveStatus]
        .filter(Boolean)
        .join(', ')}
      style={styles.entry}
    >
      <AppText
        variant="label"
        color="secondaryText"
        isTabular
        maxFontSizeMultiplier={1.4}
        style={styles.time}
      >
        {time}
      </AppText>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: palette[selectDotTone(event)].text }]} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail ? (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
        {timeQualifier ? (
          <AppText variant="small" color="secondaryText">
            {timeQualifier}
          </AppText>
        ) : null}
        {saveStatus ? (
          <AppText variant="small" color="warning">
            {saveStatus}
          </AppText>
        ) : null}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  time: { flexShrink: 0, paddingTop: spacing.xxs },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs + 1 },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radius.pill },
  connector: { flex: 1, width: spacing.xxs, backgroundColor: palette.track },
  content: { flex: 1 },
  spacedContent: { paddingBottom: spacing.md },
}));
