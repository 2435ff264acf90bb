// A day's note, gradient factors and "Start this day fresh" switch.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardContainer } from '@/components/ui/CardContainer';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { DiveDay } from '@/src/dives/diveLog';
import { updateDay } from '@/src/storage/diveDayRepository';

import { useDiveWrite } from './useDiveWrite';

export function DaySettings({
  day,
  onChanged,
}: {
  day: DiveDay;
  onChanged: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { runWrite, failureNotice } = useDiveWrite();

  function openEditor(): void {
    navigation.navigate('EditDiveDay', { dayId: day.id });
  }

  function saveStartsFresh(startsFresh: boolean): void {
    void runWrite(
      (connection) => updateDay(connection, day.id, { ...day, startsFresh }),
      onChanged,
    );
  }

  return (
    <>
      <SectionLabel>This day</SectionLabel>
      <NavigationRow
        icon="options-outline"
        title="Gradient factors"
        subtitle={`Low ${day.gfLow}, high ${day.gfHigh}`}
        onPress={openEditor}
      />
      <NavigationRow
        icon="document-text-outline"
        title="Note"
        subtitle={day.note ?? 'Add the site, buddy or conditions'}
        onPress={openEditor}
      />
      {failureNotice}
      <CardContainer>
        <SwitchRow
          label="Start this day fresh"
          description="Ignores gas left from earlier days. That understates a night dive or a dive trip."
          value={day.startsFresh}
          onChange={saveStartsFresh}
        />
      </CardContainer>
    </>
  );
}
