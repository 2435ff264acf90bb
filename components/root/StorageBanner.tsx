// One line under the call bar when entries are not reaching the disk, or were just deleted.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextLink } from '@/components/ui/TextLink';
import { useStorage } from '@/src/context/StorageContext';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { usePalette } from '@/src/hooks/usePalette';
import { useStore } from '@/src/hooks/useStore';
import { formatCount } from '@/src/text/formatCount';
import { radius, spacing } from '@/src/ui/tokens';

const FAILURE_CAUSES = {
  newerVersion: 'Saved data needs a newer Topside.',
  unreadable: 'Saved data could not be opened.',
  storageFull: 'Phone storage is full.',
  writeFailed: 'Saving failed.',
};

export function StorageBanner(): ReactElement | null {
  const { database, writeQueue, deletionCount } = useStorage();
  const openFailure = useStore(database.openFailure);
  const { failure, unsavedEventIds } = useStore(writeQueue.state);
  const [isDeletionAcknowledged, setIsDeletionAcknowledged] = useState(deletionCount === 0);

  if (openFailure) {
    return (
      <Banner
        tone="warning"
        message={`${FAILURE_CAUSES[openFailure]} New entries last only until the app closes.`}
      />
    );
  }
  if (failure) {
    const subject =
      unsavedEventIds.length > 0
        ? formatCount(unsavedEventIds.length, 'entry', 'entries')
        : 'Changes';
    return (
      <Banner
        tone="warning"
        message={`${FAILURE_CAUSES[failure]} ${subject} not saved yet.`}
        action={
          <TextLink
            label="Retry"
            accessibilityLabel="Retry saving"
            onPress={() => void writeQueue.flush()}
          />
        }
      />
    );
  }
  if (!isDeletionAcknowledged) {
    return (
      <Banner
        tone="success"
        message="All data deleted."
        action={<TextLink label="Got it" onPress={() => setIsDeletionAcknowledged(true)} />}
      />
    );
  }
  return null;
}

interface BannerProps {
  tone: 'warning' | 'success';
  message: string;
  action?: ReactElement;
}

function Banner({ tone, message, action }: BannerProps): ReactElement {
  const { tint, border } = usePalette()[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: tint, borderColor: border }]}>
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'warning'} color={tone} />
      <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.message}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.icon,
    borderWidth: 1,
  },
  message: { flex: 1 },
});
