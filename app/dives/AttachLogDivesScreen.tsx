// Copies dives from the phone owner's log to an incident. The last 48 hours are preselected.
import { type ReactElement, useState } from 'react';
import { SectionList } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { DiveRow } from '@/components/dives/DiveRow';
import { PendingDivesScreen } from '@/components/dives/PendingDivesScreen';
import { useDiveWrite } from '@/components/dives/useDiveWrite';
import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout, screenListProps } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StateMessage } from '@/components/ui/StateMessage';
import { useServices } from '@/src/context/ServicesContext';
import { isRecentDive } from '@/src/dives/casualtyDives';
import { formatDiveSource } from '@/src/dives/diveFormat';
import type { DiveSummary } from '@/src/dives/diveLog';
import { groupByMonth } from '@/src/dives/logMonths';
import { convertTimestampToWallClock } from '@/src/dives/wallClock';
import { useDiveLog } from '@/src/hooks/useDiveLog';
import { copyDives } from '@/src/storage/diveRepository';
import { formatCount } from '@/src/text/formatCount';

const HEADING = { eyebrow: 'From this phone', title: 'Which are their dives?' };

export function AttachLogDivesScreen({
  navigation,
  route,
}: ScreenProps<'AttachLogDives'>): ReactElement {
  const { incidentId } = route.params;
  const { clock, createUuid } = useServices();
  const log = useDiveLog();
  const { runWrite, failureNotice } = useDiveWrite();
  const [openedAt] = useState(() => convertTimestampToWallClock(clock.getTimestamp()));
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});
  const [overlapCount, setOverlapCount] = useState(0);
  if (log.status !== 'ready') return <PendingDivesScreen {...HEADING} load={log} />;

  const dives = log.data.days.flatMap((day) => [...day.dives].reverse());
  const isSelected = (dive: DiveSummary): boolean =>
    choicesById[dive.id] ?? isRecentDive(dive, openedAt);
  const selectedDives = dives.filter(isSelected);
  const olderDives = dives.filter((dive) => !isRecentDive(dive, openedAt));
  const sections = [
    { title: 'Last 48 hours', data: dives.filter((dive) => isRecentDive(dive, openedAt)) },
    ...groupByMonth(olderDives, ({ startAt }) => startAt),
  ].filter(({ data }) => data.length > 0);

  function attachDives(): Promise<void> {
    return runWrite(
      (connection) => copyDives(connection, selectedDives, { incidentId, createUuid }),
      (conflicts) => {
        const overlaps = conflicts.filter(({ reason }) => reason === 'overlap');
        setOverlapCount(overlaps.length);
        if (overlaps.length === 0) navigation.goBack();
      },
    );
  }

  if (dives.length === 0) {
    return (
      <ScreenLayout
        {...HEADING}
        footer={
          <ActionButton
            label="Enter by hand"
            icon="create-outline"
            onPress={() => navigation.replace('NewDive', { incidentId })}
          />
        }
      >
        <StateMessage
          icon="analytics-outline"
          title="No dives on this phone"
          message="Enter their last dive by hand, or go back to read their dive computer."
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      {...HEADING}
      isScrollable={false}
      footer={
        <>
          {failureNotice}
          {overlapCount > 0 && (
            <Notice
              title={`${formatCount(overlapCount, 'dive')} left out`}
              message="Another dive is already attached for the same time. Delete that one first to replace it."
              isAnnounced
            />
          )}
          <ActionButton
            label={
              selectedDives.length > 0
                ? `Attach ${formatCount(selectedDives.length, 'dive')}`
                : 'Attach dives'
            }
            isDisabled={selectedDives.length === 0}
            onPress={attachDives}
          />
        </>
      }
    >
      <SectionList
        {...screenListProps}
        sections={sections}
        stickySectionHeadersEnabled={false}
        onEndReached={log.loadMore}
        renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
        renderItem={({ item: dive }) => (
          <DiveRow
            dive={dive}
            footnote={formatDiveSource(dive)}
            role="checkbox"
            aria-checked={isSelected(dive)}
            accessory={
              <Icon
                name={isSelected(dive) ? 'checkbox' : 'square-outline'}
                size="large"
                color={isSelected(dive) ? 'primary' : 'secondaryText'}
              />
            }
            onPress={() => setChoicesById({ ...choicesById, [dive.id]: !isSelected(dive) })}
          />
        )}
      />
    </ScreenLayout>
  );
}
