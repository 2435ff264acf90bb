// Every further way to reach help in the current region.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CallTargetRow } from '@/components/call-bar/CallTargetRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCallNumbers } from '@/src/context/CallNumbersContext';
import { type CallTarget, getRegionTarget } from '@/src/emergencyNumbers/callTargets';
import { DISTRESS_CHANNEL, FALLBACK_LOCAL_NUMBER } from '@/src/emergencyNumbers/regions';
import { suggestRegion } from '@/src/emergencyNumbers/suggestRegion';
import { useNow } from '@/src/hooks/useNow';

const CAVEAT_MESSAGES = {
  unconfirmed: 'The local number is unconfirmed. If nobody answers, try these.',
  missing: 'No emergency number is known for this region. Use the radio if you have one.',
};

export function OtherNumbersScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { callNumbers, otherTargets, fixArea } = useCallNumbers();
  const { region, localNumberCaveat } = callNumbers;
  const suggestion = suggestRegion(callNumbers, fixArea, useNow().epochMs);

  return (
    <ScreenLayout
      eyebrow={region?.name ?? 'Region unknown'}
      title="Other numbers"
      footer={
        <ActionButton
          label="Change region"
          icon="location-outline"
          appearance="outline"
          onPress={() => navigate('RegionPicker')}
        />
      }
    >
      {localNumberCaveat && <Notice message={CAVEAT_MESSAGES[localNumberCaveat]} />}
      <TargetSection
        title="Emergency services"
        targets={otherTargets.filter(({ kind }) => kind === 'emergency')}
      />
      {suggestion?.reason === 'nearBorder' && (
        <TargetSection title="Across the border" targets={[getRegionTarget(suggestion.region)]} />
      )}
      <TargetSection
        title="Dive hotlines"
        targets={otherTargets.filter(({ kind }) => kind === 'hotline')}
      />
      <SectionLabel>At sea, or with no signal</SectionLabel>
      <NavigationRow
        title={`VHF channel ${DISTRESS_CHANNEL}`}
        subtitle="What to say on the radio"
        icon="radio-outline"
        onPress={() => navigate('CallScript', { channel: 'radio' })}
      />
      <AppText variant="caption" color="secondaryText">
        {FALLBACK_LOCAL_NUMBER} needs a signal from some mobile network. It does not work
        everywhere, and may reach the police or fire service.
      </AppText>
    </ScreenLayout>
  );
}

function TargetSection({
  title,
  targets,
}: {
  title: string;
  targets: CallTarget[];
}): ReactElement | null {
  if (targets.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {targets.map((target) => (
        <CallTargetRow key={target.number} target={target} />
      ))}
    </>
  );
}
