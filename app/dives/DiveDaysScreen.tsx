// The Dives tab: the days of the phone owner's log, newest first.
import { type ReactElement, useState } from 'react';
import { SectionList } from 'react-native';

import { AddDiveSheet } from '@/components/dives/AddDiveOptions';
import { DayRow } from '@/components/dives/DayRow';
import { MonthSheet } from '@/components/dives/MonthSheet';
import { PendingDivesScreen } from '@/components/dives/PendingDivesScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout, screenListProps } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StateMessage } from '@/components/ui/StateMessage';
import { TextLink } from '@/components/ui/TextLink';
import { groupByMonth } from '@/src/dives/logMonths';
import { useDiveLog } from '@/src/hooks/useDiveLog';
import { formatCount } from '@/src/text/formatCount';

const HEADING = { eyebrow: 'Dive analysis', title: 'Your dives' };

export function DiveDaysScreen(): ReactElement {
  const log = useDiveLog();
  const [openSheet, setOpenSheet] = useState<'add' | 'month' | null>(null);
  if (log.status !== 'ready') return <PendingDivesScreen {...HEADING} load={log} />;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function showMonth(month: string): void {
    log.selectMonth(month);
    closeSheet();
  }

  function startAdding(): void {
    // The new dives can belong to any month.
    log.selectMonth(null);
    setOpenSheet('add');
  }

  const { days, totalDiveCount, months, selectedMonth } = log.data;
  const sheets = {
    add: <AddDiveSheet onClose={closeSheet} />,
    month: (
      <MonthSheet
        months={months}
        selectedMonth={selectedMonth}
        onSelect={showMonth}
        onClose={closeSheet}
      />
    ),
  };

  return (
    <ScreenLayout
      eyebrow={totalDiveCount > 0 ? formatCount(totalDiveCount, 'dive') : HEADING.eyebrow}
      title={HEADING.title}
      titleAccessory={
        months.length > 1 && (
          <IconButton
            icon="calendar-outline"
            accessibilityLabel="Go to a month"
            onPress={() => setOpenSheet('month')}
          />
        )
      }
      header={
        selectedMonth !== null && (
          <TextLink
            label="Show all months"
            icon="close-circle-outline"
            onPress={() => log.selectMonth(null)}
          />
        )
      }
      isScrollable={false}
      footer={<ActionButton label="Add dives" icon="add" onPress={startAdding} />}
      sheet={openSheet && sheets[openSheet]}
    >
      <SectionList
        key={selectedMonth}
        {...screenListProps}
        sections={groupByMonth(days, ({ date }) => date)}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
        renderItem={({ item: day }) => <DayRow day={day} />}
        initialNumToRender={12}
        windowSize={7}
        onEndReached={log.loadMore}
        ListEmptyComponent={
          <StateMessage
            icon="analytics-outline"
            title="No dives yet"
            message="Add dives from a dive computer, a file or by hand to see each profile, its ceiling and the gas in your tissues."
          />
        }
      />
    </ScreenLayout>
  );
}
