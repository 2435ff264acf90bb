// One day of the log: its dives and surface intervals in sequence, gradient factors and note.
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { AddDiveSheet } from '@/components/dives/AddDiveOptions';
import { CarryOverNotice } from '@/components/dives/CarryOverNotice';
import { DaySettings } from '@/components/dives/DaySettings';
import { DeleteDivesSheet } from '@/components/dives/DeleteDivesSheet';
import { DiveCard } from '@/components/dives/DiveCard';
import { PendingDivesScreen } from '@/components/dives/PendingDivesScreen';
import { SurfaceIntervalRow } from '@/components/dives/SurfaceIntervalRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout, screenListProps } from '@/components/ui/ScreenLayout';
import { useStorage } from '@/src/context/StorageContext';
import { formatGradientFactors } from '@/src/decompression/gradientFactors';
import { findMaxDepthM } from '@/src/dives/dive';
import { formatDiveDate } from '@/src/dives/diveFormat';
import { useLoadOnFocus } from '@/src/hooks/useLoadOnFocus';
import { deleteDay, selectDay } from '@/src/storage/diveDayRepository';
import { loadDayAnalysis } from '@/src/storage/loadDayAnalysis';
import { formatCount } from '@/src/text/formatCount';
import { spacing } from '@/src/ui/tokens';

export function DiveDayScreen({ route }: ScreenProps<'DiveDay'>): ReactElement {
  const { dayId } = route.params;
  const { database } = useStorage();
  const [openSheet, setOpenSheet] = useState<'add' | 'delete' | null>(null);
  const load = useLoadOnFocus(
    useCallback(async () => {
      const day = await database.read((connection) => selectDay(connection, dayId));
      return day && loadDayAnalysis(database, day);
    }, [database, dayId]),
  );
  if (load.status !== 'ready' || !load.data)
    return <PendingDivesScreen title="Dive day" load={load} />;

  const { day, analyzedDives, precedingDive } = load.data;
  const sheets = {
    add: <AddDiveSheet date={day.date} onClose={() => setOpenSheet(null)} />,
    delete: (
      <DeleteDivesSheet
        title="Delete this day?"
        message={`Its ${formatCount(day.dives.length, 'dive')} and any note will be deleted. This cannot be undone.`}
        deleteRows={(connection) => deleteDay(connection, dayId)}
        onCancel={() => setOpenSheet(null)}
      />
    ),
  };

  return (
    <ScreenLayout
      eyebrow={`${formatCount(day.dives.length, 'dive')} · ${formatGradientFactors(day)}`}
      title={formatDiveDate(day.date)}
      titleAccessory={
        <IconButton
          icon="trash-outline"
          accessibilityLabel="Delete day"
          onPress={() => setOpenSheet('delete')}
        />
      }
      isScrollable={false}
      footer={<ActionButton label="Add dives" icon="add" onPress={() => setOpenSheet('add')} />}
      sheet={openSheet && sheets[openSheet]}
    >
      <FlatList
        {...screenListProps}
        data={analyzedDives}
        keyExtractor={({ dive }) => dive.id}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        renderItem={({ item, index }) => (
          <>
            <SurfaceIntervalRow
              previousDive={day.dives[index - 1] ?? precedingDive}
              nextDive={item.dive}
            />
            <DiveCard {...item} diveNumber={index + 1} dayMaxDepthM={findMaxDepthM(day.dives)} />
          </>
        )}
        ListHeaderComponent={<CarryOverNotice analysis={load.data} />}
        ListFooterComponent={<DaySettings day={day} onChanged={load.reload} />}
        ListFooterComponentStyle={styles.settings}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ settings: { gap: spacing.sm } });
