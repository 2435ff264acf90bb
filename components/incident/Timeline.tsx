// An incident's events, newest first, a page at a time.
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { useIsEventUnsaved } from '@/src/hooks/useIsEventUnsaved';
import type { Incident } from '@/src/incident/incident';

import { TimelineEntry } from './TimelineEntry';

const PAGE_SIZE = 30;

export function Timeline({ incident }: { incident: Incident }): ReactElement {
  const isEventUnsaved = useIsEventUnsaved();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleEvents = incident.events.slice(-visibleCount).reverse();

  return (
    <CardContainer>
      <AppText role="heading" variant="eyebrow" color="secondaryText">
        Timeline
      </AppText>
      {visibleEvents.length === 0 ? (
        <AppText color="secondaryText">
          Nothing recorded. Calls, first-aid steps and notes appear here with their times.
        </AppText>
      ) : (
        <View role="list">
          {visibleEvents.map((event, index) => (
            <TimelineEntry
              key={event.id}
              event={event}
              incidentStart={incident.startedAt}
              isUnsaved={isEventUnsaved(event.id)}
              isLast={index === visibleEvents.length - 1}
            />
          ))}
        </View>
      )}
      {visibleCount < incident.events.length && (
        <ActionButton
          label="Show earlier entries"
          appearance="tint"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </CardContainer>
  );
}
