// A bottom sheet for ScreenLayout's `sheet` prop. Unlike a native modal, it leaves the call bar free.
import { useFocusEffect } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, type ReactNode, useCallback } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { useScrollToFocusedInput } from '@/src/hooks/useScrollToFocusedInput';
import { radius, spacing } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  /** Called by the close button, the scrim and Android's back button. */
  onClose: () => void;
  footer?: ReactNode;
}

export function Sheet({
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const scrollViewRef = useScrollToFocusedInput();
  useAnnouncement(title);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View style={styles.overlay}>
      <Pressable aria-hidden onPress={() => onClose()} style={styles.scrim} />
      <View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, { paddingBottom: bottomInset + spacing.md }]}
      >
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" accessibilityLabel="Dismiss" onPress={onClose} />
        </View>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', paddingTop: spacing.sm },
  scrim: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    boxShadow: `0 -1px 0 ${palette.controlBorder}`,
    backgroundColor: palette.page,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
