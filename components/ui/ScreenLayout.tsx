// The frame of every screen: title bar, scrolling content, fixed footer and sheets.
// RootLayout keeps all of it above the keyboard.
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset, useIsTabScreen } from '@/src/hooks/useBottomInset';
import { useScrollToFocusedInput } from '@/src/hooks/useScrollToFocusedInput';
import { spacing } from '@/src/ui/tokens';

import { PageBackdrop } from './PageBackdrop';
import { TitleBar } from './TitleBar';

interface ScreenLayoutProps {
  /** Without a title there is no title bar. */
  title?: string;
  eyebrow?: string;
  titleAccessory?: ReactNode;
  /** Stays under the title while the content scrolls: progress, tabs, search. */
  header?: ReactNode;
  /** Stays at the bottom: the screen's main action. */
  footer?: ReactNode;
  /** The open Sheet. Pass a falsy value when none is open. */
  sheet?: ReactNode;
  /** False when the child is a virtualised list; give that list `screenListProps`. */
  isScrollable?: boolean;
  /** A change of value scrolls back to the top, as when a guide moves to its next step. */
  scrollKey?: string | number;
}

export function ScreenLayout({
  title,
  eyebrow,
  titleAccessory,
  header,
  footer,
  sheet,
  isScrollable = true,
  scrollKey,
  children,
}: PropsWithChildren<ScreenLayoutProps>): ReactElement {
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  const bottomInset = useBottomInset();
  const scrollViewRef = useScrollToFocusedInput();

  return (
    <View style={styles.fill}>
      <PageBackdrop />
      <View aria-hidden={Boolean(sheet)} style={[styles.fill, { paddingBottom: bottomInset }]}>
        {title !== undefined && (
          <View style={styles.header}>
            <TitleBar
              title={title}
              eyebrow={eyebrow}
              accessory={titleAccessory}
              onBack={isTabScreen ? undefined : navigation.goBack}
            />
            {header}
          </View>
        )}
        {isScrollable ? (
          <ScrollView key={scrollKey} ref={scrollViewRef} {...screenListProps}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

export const screenListProps = {
  style: styles.fill,
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
} as const;
