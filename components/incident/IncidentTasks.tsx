// The three tasks of an emergency, in order: call, first aid, script.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { countMissingDetails } from '@/src/callScript/countMissingDetails';
import type { Incident } from '@/src/incident/incident';
import { describeCalls, findLatestCardStep } from '@/src/incident/taskProgress';
import { formatCount } from '@/src/text/formatCount';

export function IncidentTasks({ incident }: { incident: Incident }): ReactElement {
  const navigation = useNavigation();
  const calls = describeCalls(incident);
  const latestStep = findLatestCardStep(incident);
  const missingDetailCount = countMissingDetails(incident);

  function openFirstAid(): void {
    if (latestStep)
      navigation.navigate('Card', { cardKey: latestStep.cardKey, stepKey: latestStep.stepKey });
    else navigation.navigate('Tabs', { screen: 'FirstAid' }, { pop: true });
  }

  return (
    <>
      <NavigationRow
        icon={calls.isEmergencyNumberDialled ? 'checkmark' : 1}
        tone={calls.isEmergencyNumberDialled ? 'success' : 'emergency'}
        title="Call for help"
        subtitle={calls.summary}
        onPress={() => navigation.navigate('OtherNumbers')}
      />
      <NavigationRow
        icon={2}
        title="Give first aid"
        subtitle={latestStep?.summary ?? 'Find the right card'}
        onPress={openFirstAid}
      />
      <NavigationRow
        icon={3}
        title="Say this on the call"
        subtitle={
          missingDetailCount > 0
            ? `${formatCount(missingDetailCount, 'detail')} still to add`
            : 'Ready to read aloud'
        }
        onPress={() => navigation.navigate('CallScript')}
      />
    </>
  );
}
