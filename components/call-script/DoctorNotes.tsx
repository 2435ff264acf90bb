// The "Doctor said" field, and the notes saved from it.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { TextField } from '@/components/ui/TextField';
import { useIncidentStore, useOpenIncident } from '@/src/context/IncidentContext';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { filterEvents } from '@/src/incident/incident';
import { formatClockTime } from '@/src/time/timestamp';
import { spacing } from '@/src/ui/tokens';

const MAX_NOTE_LENGTH = 2000;

interface DoctorNoteFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function DoctorNoteField({ text, onChangeText }: DoctorNoteFieldProps): ReactElement {
  const incidentStore = useIncidentStore();
  const [savedNoteId, setSavedNoteId] = useState<string>();
  const savedNote = useOpenIncident()?.events.find(({ id }) => id === savedNoteId);
  // The list of notes is usually scrolled out of sight, so the field confirms a save itself.
  const confirmation =
    savedNote && !text ? `Noted at ${formatClockTime(savedNote.at)}: ${savedNote.text}` : null;
  useAnnouncement(confirmation);

  function saveNote(): void {
    if (!text.trim()) return;
    setSavedNoteId(incidentStore.logEvent({ kind: 'doctor_said', text: text.trim() })?.id);
    onChangeText('');
  }

  return (
    <>
      {confirmation && (
        <AppText variant="label" color="success" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {confirmation}
        </AppText>
      )}
      <View style={styles.fieldRow}>
        <View style={styles.field}>
          <TextField
            label="Doctor said"
            isLabelHidden
            placeholder="Doctor said…"
            returnKeyType="done"
            maxLength={MAX_NOTE_LENGTH}
            maxFontSizeMultiplier={1.5}
            value={text}
            onChangeText={onChangeText}
            onSubmitEditing={saveNote}
          />
        </View>
        <ActionButton
          label="Save"
          isDisabled={!text.trim()}
          onPress={saveNote}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

export function DoctorNoteList(): ReactElement[] {
  const incident = useOpenIncident();
  const notes = incident ? filterEvents(incident, 'doctor_said').reverse() : [];
  return notes.map(({ id, at, text }) => (
    <CardContainer key={id} style={styles.note}>
      <AppText variant="eyebrow" color="secondaryText">
        Doctor said · {formatClockTime(at)}
      </AppText>
      <AppText variant="bodyLarge">{text}</AppText>
    </CardContainer>
  ));
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  saveButton: { paddingHorizontal: spacing.lg },
  note: { gap: spacing.xxs, paddingVertical: spacing.md },
});
