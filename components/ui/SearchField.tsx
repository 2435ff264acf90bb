// A search box with a button that clears it.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/src/ui/tokens';

import { Icon } from './Icon';
import { PressTarget } from './PressTarget';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
  onSubmitEditing?: () => void;
  maxLength?: number;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const clearButton = (
    <PressTarget
      accessibilityLabel="Clear search"
      onPress={() => props.onChangeText('')}
      style={styles.clearButton}
    >
      <Icon name="close-circle" color="secondaryText" />
    </PressTarget>
  );
  return (
    <TextField
      maxLength={100}
      {...props}
      isLabelHidden
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      suffix={props.value ? clearButton : undefined}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { alignItems: 'center', justifyContent: 'center', marginRight: -spacing.md },
});
