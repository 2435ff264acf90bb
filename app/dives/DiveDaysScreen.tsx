// The Dives tab: the days of the phone owner's log, newest first.
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { AddDiveSheet } from '@/components/dives/AddDiveOptions';
import { DayRow } from '@/components/dives/DayRow';
import { PendingDivesScreen } from '@/components/dives/PendingDivesScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { Badge } from '@/components/ui/Badge';
import { ScreenLayout, screenListProps } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { useDiveLog } from '@/src/hooks/useDiveLog';
import { formatCount } from '@/src/text/formatCount';

const HEADING = { eyebrow: 'Dive analysis', title: 'Your dives' };

export function DiveDaysScreen(): ReactElement {
  const log = useDiveLog();
  const [isAdding, setIsAdding] = useState(false);
  if (log.status !== 'ready') return <PendingDivesScreen {...HEADING} load={log} />;

  const { days, totalDiveCount } = log.data;
  return (
    <ScreenLayout
      {...HEADING}
      titleAccessory={totalDiveCount > 0 && <Badge label={formatCount(totalDiveCount, 'dive')} />}
      isScrollable={false}
      footer={<ActionButton label="Add dives" icon="add" onPress={() => setIsAdding(true)} />}
      sheet={isAdding && <AddDiveSheet onClose={() => setIsAdding(false)} />}
    >
      <FlatList
        {...screenListProps}
        data={days}
        renderItem={({ item: day }) => <DayRow day={day} />}
        initialNumToRender={8}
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
