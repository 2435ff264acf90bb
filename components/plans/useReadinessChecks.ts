// The checks of "Before you leave". Each hook says whether its item is ready, and how to fix it.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCallNumbers } from '@/src/context/CallNumbersContext';
import { useLocation } from '@/src/context/LocationContext';
import { useActivePlan, usePlans } from '@/src/context/PlansContext';
import { useServices } from '@/src/context/ServicesContext';
import { suggestRegion } from '@/src/emergencyNumbers/suggestRegion';
import { useLocationAccessProblem, useLocationProblem } from '@/src/hooks/useLocationProblem';
import { useNow } from '@/src/hooks/useNow';
import { useNumberOrigin } from '@/src/hooks/useNumberOrigin';
import { useOutOfRegionPlan } from '@/src/hooks/useOutOfRegionPlan';
import { useSoundTest } from '@/src/hooks/useSoundTest';
import { formatFixAge } from '@/src/location/positionFix';
import { formatPlanField } from '@/src/plans/formatPlanField';

export interface ReadinessCheck {
  isReady: boolean;
  message: string;
  actions: { label: string; onPress: () => unknown }[];
}

function createPassedCheck(message: string): ReadinessCheck {
  return { isReady: true, message, actions: [] };
}

function createPendingCheck(
  message: string,
  ...actions: ReadinessCheck['actions']
): ReadinessCheck {
  return { isReady: false, message, actions };
}

export function useRegionCheck(): ReadinessCheck {
  const navigation = useNavigation();
  const { callNumbers, fixArea } = useCallNumbers();
  const { fix } = useLocation();
  const origin = useNumberOrigin();
  const nowMs = useNow().epochMs;
  const { source, region, localNumberCaveat } = callNumbers;
  const suggestion = suggestRegion(callNumbers, fixArea, nowMs);
  const action = { label: 'Set region', onPress: () => navigation.navigate('RegionPicker') };

  if (!region)
    return createPendingCheck('Not known yet, so the numbers may not work here.', action);
  if (suggestion?.reason === 'inside') {
    return createPendingCheck(
      `The numbers are for ${region.name}, but you seem to be in ${suggestion.region.name}.`,
      action,
    );
  }
  if (source === 'location' && fix && formatFixAge(fix, nowMs))
    return createPendingCheck(origin, action);
  if (localNumberCaveat === 'missing') {
    return createPendingCheck(
      `${region.name} has no listed number. Ask locally and put it in a plan.`,
    );
  }
  return createPassedCheck(
    localNumberCaveat === 'unconfirmed'
      ? `${region.name}. Its number is unconfirmed, so check it locally.`
      : region.name,
  );
}

export function usePlanCheck(): ReadinessCheck {
  const navigation = useNavigation();
  const activePlan = useActivePlan();
  const { plans } = usePlans();
  const outOfRegionPlan = useOutOfRegionPlan();
  const chooseAction = {
    label: 'Choose a plan',
    onPress: () => navigation.navigate('Tabs', { screen: 'Plans' }, { pop: true }),
  };

  if (outOfRegionPlan) {
    const regionName = formatPlanField(outOfRegionPlan, 'regionCode');
    return createPendingCheck(`${outOfRegionPlan.name} is for ${regionName}.`, chooseAction);
  }
  if (activePlan) return createPassedCheck(activePlan.name);
  if (plans.length > 0) return createPendingCheck('None of your plans is in use.', chooseAction);
  return createPendingCheck('Ask the crew if the boat has a Topside sheet.', {
    label: 'Scan sheet',
    onPress: () => navigation.navigate('ScanSheet'),
  });
}

export function usePositionCheck(): ReadinessCheck {
  const { access } = useLocation();
  const accessProblem = useLocationAccessProblem();
  const problem = useLocationProblem();

  if (accessProblem) {
    const message =
      access === 'blocked' || access === 'servicesOff'
        ? `${accessProblem.title} in the phone’s settings.`
        : 'Allow it now, so nothing asks in an emergency.';
    return createPendingCheck(message, accessProblem.action);
  }
  if (!problem) return createPassedCheck('Found, and needs no signal');
  return {
    isReady: false,
    message: problem.message,
    actions: problem.action ? [problem.action] : [],
  };
}

export function useSoundCheck(): ReadinessCheck {
  const { status, startTest } = useSoundTest();
  const [wasHeard, setWasHeard] = useState<boolean | null>(null);
  const testAction = {
    label: 'Test sound',
    onPress: () => {
      setWasHeard(null);
      startTest();
    },
  };

  if (wasHeard) return createPassedCheck('You heard the CPR beat');
  if (wasHeard === false)
    return createPendingCheck('Turn the volume up and disconnect any headphones.', testAction);
  switch (status) {
    case 'idle':
      return createPendingCheck('The CPR beat has to carry over wind and engine.', testAction);
    case 'playing':
      return createPendingCheck('Playing the beat. Turn the volume up now.');
    case 'failed':
      return createPendingCheck(
        'The sound did not play. End any call, then test again.',
        testAction,
      );
    case 'played':
      return createPendingCheck(
        'Did you hear the beat?',
        { label: 'No sound', onPress: () => setWasHeard(false) },
        { label: 'I heard it', onPress: () => setWasHeard(true) },
      );
  }
}

type TorchTestStatus = 'idle' | 'denied' | 'lit' | 'seen' | 'unseen';

/** The screen renders the torch's `Light` while `isLit`. */
export function useTorchCheck(): ReadinessCheck & { isLit: boolean } {
  const { torch, openSystemSettings } = useServices();
  const [status, setStatus] = useState<TorchTestStatus>('idle');
  const testAction = {
    label: 'Test torch',
    onPress: async () => {
      const isGranted = await torch.requestPermission().catch(() => false);
      setStatus(isGranted ? 'lit' : 'denied');
    },
  };

  const checksByStatus = {
    idle: createPendingCheck(
      'It can flash the CPR beat, and needs the camera permission.',
      testAction,
    ),
    denied: createPendingCheck(
      'Allow the camera for Topside in the phone’s settings.',
      { label: 'Open settings', onPress: openSystemSettings },
      testAction,
    ),
    lit: createPendingCheck(
      'Is the torch on?',
      { label: 'No light', onPress: () => setStatus('unseen') },
      { label: 'It is on', onPress: () => setStatus('seen') },
    ),
    unseen: createPendingCheck('A hot phone or another camera app can keep it off.', testAction),
    seen: createPassedCheck('You saw it light up'),
  };
  return { ...checksByStatus[status], isLit: status === 'lit' };
}
