// Date picker stand-in for the browser and for tests: a text field in a dialog.
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { type ReactElement, useState } from 'react';
import { Modal, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CardContainer } from '@/components/ui/CardContainer';
import { TextField } from '@/components/ui/TextField';
import { createThemedStyles } from '@/src/hooks/usePalette';
import type { DateTimePickerProps } from '@/src/services/DateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: 'yyyy-MM-dd HH:mm' };

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement | null {
  return props.isVisible ? <PickerDialog {...props} /> : null;
}

function PickerDialog({ mode, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  const parsedValue = parse(text, PATTERNS[mode], value);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <CardContainer>
          <TextField
            label="Picker value"
            hint={PATTERNS[mode]}
            value={text}
            onChangeText={setText}
          />
          <ButtonRow>
            <ActionButton
              label="Cancel"
              accessibilityLabel="Cancel picker"
              appearance="outline"
              onPress={onCancel}
            />
            <ActionButton
              label="Confirm"
              accessibilityLabel="Confirm picker"
              isDisabled={!isValid(parsedValue)}
              onPress={() => onConfirm(parsedValue)}
            />
          </ButtonRow>
        </CardContainer>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.scrim,
  },
}));
