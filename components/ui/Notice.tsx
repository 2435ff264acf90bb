// A tinted message inside a screen: a warning, an error or a confirmation. Children are its actions.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { usePalette } from '@/src/hooks/usePalette';
import { radius, spacing, type Tone } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Has the screen reader speak the notice when it appears. */
  isAnnounced?: boolean;
}

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  emergency: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
};

export function Notice({
  message,
  title,
  tone = 'warning',
  icon,
  isAnnounced,
  children,
}: PropsWithChildren<NoticeProps>): ReactElement {
  const { tint, border } = usePalette()[tone];
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.notice, { backgroundColor: tint, borderColor: border }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} color={tone} />
      <View style={styles.content}>
        {title ? (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption">{message}</AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.icon,
    borderWidth: 1,
  },
  content: { flex: 1, gap: spacing.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.lg,
    marginTop: spacing.xs,
  },
});
