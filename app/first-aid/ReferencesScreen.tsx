// The full references behind a citation, or what "Unsourced" means.
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { ReferenceCard } from '@/components/first-aid/ReferenceCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { getOrderedSources } from '@/src/cards/sources';

export function ReferencesScreen({ navigation, route }: ScreenProps<'References'>): ReactElement {
  const sources = getOrderedSources(route.params.sourceIds);
  return (
    <ScreenLayout
      eyebrow="Where this comes from"
      title={sources.length > 1 ? 'References' : 'Reference'}
      footer={<ActionButton label="Close" onPress={navigation.goBack} />}
    >
      {sources.map((source) => (
        <ReferenceCard key={source.id} source={source} />
      ))}
      {sources.length > 0 ? (
        <Notice
          tone="neutral"
          message="Topside puts the advice in its own words. A newer edition may exist, and web addresses can change."
        />
      ) : (
        <StateMessage
          icon="help-circle-outline"
          tone="warning"
          title="Unsourced advice"
          message="Topside cites no published source for this advice. It is a precaution, or a choice between sources that disagree. If a doctor tells you otherwise, follow the doctor."
        />
      )}
    </ScreenLayout>
  );
}
