// Fills a screen that has no content to show: empty, failed or denied. Children are its actions.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/src/hooks/usePalette';
import { radius, spacing, type Tone } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

export function StateMessage({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: PropsWithChildren<StateMessageProps>): ReactElement {
  const palette = usePalette();
  const { tint, border } = palette[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.ring, { borderColor: border, backgroundColor: tint }]}>
        <View style={[styles.disc, { borderColor: border, backgroundColor: palette.surface }]}>
          <Icon name={icon} size="hero" color={tone} />
        </View>
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  ring: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
