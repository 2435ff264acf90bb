// A running step of an import. It keeps the screen on, since a locked phone suspends the work.
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import type { IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { useServices } from '@/src/context/ServicesContext';
import { usePalette } from '@/src/hooks/usePalette';
import { spacing } from '@/src/ui/tokens';

import type { ImportHeading } from './importHeading';

interface ImportProgressProps {
  heading: ImportHeading;
  icon: IconName;
  title: string;
  message: string;
  /** Omitted when the amount of work is unknown. */
  progress?: { fraction: number; label: string };
  cancelLabel?: string;
  onCancel: () => void;
}

export function ImportProgress({
  heading,
  icon,
  title,
  message,
  progress,
  cancelLabel = 'Cancel',
  onCancel,
}: ImportProgressProps): ReactElement {
  const palette = usePalette();
  const { keepAwake } = useServices();
  useEffect(() => keepAwake.acquireLock(), [keepAwake]);

  return (
    <ScreenLayout
      {...heading}
      footer={<ActionButton label={cancelLabel} appearance="outline" onPress={onCancel} />}
    >
      <StateMessage icon={icon} title={title} message={message}>
        {progress ? (
          <CardContainer>
            <View style={styles.labels}>
              <AppText variant="label" isTabular>
                {progress.label}
              </AppText>
              <AppText variant="label" color="primary" isTabular>
                {Math.round(progress.fraction * 100)}%
              </AppText>
            </View>
            <ProgressBar accessibilityLabel={title} fraction={progress.fraction} />
          </CardContainer>
        ) : (
          <ActivityIndicator aria-hidden size="large" color={palette.primary.text} />
        )}
      </StateMessage>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
