// Takes a dive screen's place while its data loads, or when it cannot be read.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { LoadingMessage } from '@/components/ui/LoadingMessage';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';

interface PendingDivesScreenProps {
  title: string;
  eyebrow?: string;
  /** A `data` of null means that the dive or day was deleted, which closes the screen. */
  load: { status: 'loading' | 'failed' | 'ready'; data?: unknown; reload: () => void };
}

export function PendingDivesScreen({
  title,
  eyebrow,
  load,
}: PendingDivesScreenProps): ReactElement {
  const navigation = useNavigation();
  const isDeleted = load.data === null;
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  return (
    <ScreenLayout title={title} eyebrow={eyebrow}>
      {load.status === 'failed' ? (
        <StateMessage
          icon="alert-circle-outline"
          tone="warning"
          title="Dives could not be read"
          message="Nothing has been changed or deleted."
        >
          <ActionButton label="Try again" icon="refresh" onPress={load.reload} />
        </StateMessage>
      ) : (
        <LoadingMessage message="Loading dives" />
      )}
    </ScreenLayout>
  );
}
