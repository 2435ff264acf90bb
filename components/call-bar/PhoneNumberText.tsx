// A phone number in digit groups.
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';

interface PhoneNumberTextProps extends ComponentProps<typeof AppText> {
  phoneNumber: string;
}

export function PhoneNumberText({
  phoneNumber,
  style,
  ...textProps
}: PhoneNumberTextProps): ReactElement {
  return (
    <AppText {...textProps} style={[styles.number, style]}>
      {formatPhoneNumber(phoneNumber)}
    </AppText>
  );
}

// The tight tracking of the heading styles would close the gaps between the groups.
const styles = StyleSheet.create({ number: { letterSpacing: 0 } });
