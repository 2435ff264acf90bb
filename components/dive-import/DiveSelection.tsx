// The list from which the user ticks the dives to import.
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout, screenListProps } from '@/components/ui/ScreenLayout';
import { TextLink } from '@/components/ui/TextLink';
import {
  CASUALTY_HISTORY_HOURS,
  type DiveChoice,
  type ListedDive,
} from '@/src/diveImport/diveChoices';
import type { DeviceIdentity } from '@/src/shearwater/session';
import { formatCount } from '@/src/text/formatCount';
import { spacing } from '@/src/ui/tokens';

import { DetailRow } from './DetailRow';
import { DiveChoiceRow } from './DiveChoiceRow';
import { DoneButton } from './DoneButton';
import type { ImportHeading } from './importHeading';

interface DiveSelectionProps<Listed extends ListedDive> {
  heading: ImportHeading;
  device?: DeviceIdentity;
  choices: DiveChoice<Listed>[];
  onConfirm: (dives: Listed[]) => void;
}

export function DiveSelection<Listed extends ListedDive>({
  heading,
  device,
  choices,
  onConfirm,
}: DiveSelectionProps<Listed>): ReactElement {
  const [selection, setSelection] = useState(
    () => new Set(choices.filter(({ isSuggested }) => isSuggested)),
  );
  const newChoices = choices.filter(({ isImported }) => !isImported);
  const isAllSelected = selection.size === newChoices.length;

  function toggleChoice(choice: DiveChoice<Listed>): void {
    const nextSelection = new Set(selection);
    if (!nextSelection.delete(choice)) nextSelection.add(choice);
    setSelection(nextSelection);
  }

  const importButton = (
    <ActionButton
      label={
        selection.size > 0
          ? `Import ${formatCount(selection.size, 'dive')}`
          : 'Tick the dives to import'
      }
      isDisabled={selection.size === 0}
      onPress={() =>
        onConfirm(choices.filter((choice) => selection.has(choice)).map(({ dive }) => dive))
      }
    />
  );
  const listHeader = (
    <View style={styles.header}>
      {device && <DeviceCard device={device} />}
      {newChoices.length === 0 && (
        <Notice
          isAnnounced
          tone="success"
          title="Nothing new"
          message="Every dive here is already imported."
        />
      )}
      {newChoices.some(({ isSuggested }) => !isSuggested) && (
        <Notice
          tone="primary"
          message={`The last ${CASUALTY_HISTORY_HOURS} hours of diving are ticked. Add earlier dives from the same trip.`}
        />
      )}
      {newChoices.length > 0 && (
        <View style={styles.countRow}>
          <AppText variant="eyebrow" color="secondaryText">
            {selection.size} of {newChoices.length} ticked
          </AppText>
          <TextLink
            label={isAllSelected ? 'Untick all' : 'Tick all'}
            onPress={() => setSelection(new Set(isAllSelected ? [] : newChoices))}
          />
        </View>
      )}
    </View>
  );

  return (
    <ScreenLayout
      {...heading}
      isScrollable={false}
      footer={newChoices.length > 0 ? importButton : <DoneButton />}
    >
      <FlatList
        {...screenListProps}
        data={choices}
        extraData={selection}
        ListHeaderComponent={listHeader}
        renderItem={({ item }) => (
          <DiveChoiceRow
            choice={item}
            isSelected={selection.has(item)}
            onToggle={() => toggleChoice(item)}
          />
        )}
      />
    </ScreenLayout>
  );
}

function DeviceCard({ device }: { device: DeviceIdentity }): ReactElement {
  const { modelName, serialNumber, firmware } = device;
  const [firmwareVersion] = firmware.split(' ');
  const details = [serialNumber && `Serial ${serialNumber}`, firmwareVersion].filter(Boolean);
  return (
    <CardContainer>
      <DetailRow
        icon="watch-outline"
        title={modelName || 'Shearwater'}
        detail={details.join(' · ')}
      />
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
