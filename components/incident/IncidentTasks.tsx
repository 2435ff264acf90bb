// The three tasks of an emergency, in order: call, first aid, script.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { countMissingDetails } from '@/src/callScript/countMissingDetails';
import { useCallNumbers, useDialer } from '@/src/context/CallNumbersContext';
import { getLocalTarget } from '@/src/emergencyNumbers/callTargets';
import type { Incident } from '@/src/incident/incident';
import { describeCalls, findLatestCardStep } from '@/src/incident/taskProgress';
import { formatCount } from '@/src/text/formatCount';

export function IncidentTasks({ incident }: { incident: Incident }): ReactElement {
  const navigation = useNavigation();
  const latestStep = findLatestCardStep(incident);
  const missingDetailCount = countMissingDetails(incident);

  function openFirstAid(): void {
    if (latestStep)
      navigation.navigate('Card', { cardKey: latestStep.cardKey, stepKey: latestStep.stepKey });
    else navigation.navigate('Tabs', { screen: 'FirstAid' }, { pop: true });
  }

  return (
    <>
      <CallTask incident={incident} />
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

/** Dials the emergency number. After that, it leads to the other numbers and the radio. */
function CallTask({ incident }: { incident: Incident }): ReactElement {
  const navigation = useNavigation();
  const { callNumbers } = useCallNumbers();
  const { dialTarget } = useDialer();
  const { isEmergencyNumberDialled, summary } = describeCalls(incident);
  const labels = { title: 'Call for help', subtitle: summary };

  return isEmergencyNumberDialled ? (
    <NavigationRow
      {...labels}
      icon="checkmark"
      tone="success"
      onPress={() => navigation.navigate('OtherNumbers')}
    />
  ) : (
    <NavigationRow
      {...labels}
      icon={1}
      tone="emergency"
      accessory={<Icon name="call" color="emergency" />}
      onPress={() => dialTarget(getLocalTarget(callNumbers))}
    />
  );
}
