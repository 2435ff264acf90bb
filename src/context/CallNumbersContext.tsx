// Provides the numbers that apply now, and dials them.
import { createContext, type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { listOtherTargets, type OtherTarget } from '@/src/emergencyNumbers/callTargets';
import {
  type CallNumbers,
  type FixArea,
  resolveCallNumbers,
} from '@/src/emergencyNumbers/resolveCallNumbers';
import { type Dialing, useDialing } from '@/src/hooks/useDialing';
import { resolveFixArea } from '@/src/location/resolveFixArea';

import { useLocation } from './LocationContext';
import { useActivePlan } from './PlansContext';
import { type Setting, useSetting } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

interface CallNumbersContextValue {
  callNumbers: CallNumbers;
  otherTargets: OtherTarget[];
  fixArea: FixArea | null;
}

/** An ISO region code, or `null` to follow the plan and the position. */
export const REGION_OVERRIDE_SETTING: Setting<string | null> = {
  key: 'regionOverride',
  defaultValue: null,
};

const CallNumbersContext = createContext<CallNumbersContextValue | null>(null);
const DialingContext = createContext<Dialing | null>(null);

export function CallNumbersProvider({ children }: PropsWithChildren): ReactElement {
  const [overrideRegionCode] = useSetting(REGION_OVERRIDE_SETTING);
  const plan = useActivePlan();
  const { fix } = useLocation();
  const dialing = useDialing();

  const value = useMemo(() => {
    const fixArea = fix && resolveFixArea(fix);
    const callNumbers = resolveCallNumbers({ overrideRegionCode, plan, fixArea });
    return { callNumbers, otherTargets: listOtherTargets(callNumbers, plan), fixArea };
  }, [overrideRegionCode, plan, fix]);

  return (
    <CallNumbersContext value={value}>
      <DialingContext value={dialing}>{children}</DialingContext>
    </CallNumbersContext>
  );
}

export function useCallNumbers(): CallNumbersContextValue {
  return useRequiredContext(CallNumbersContext);
}

export function useDialer(): Dialing {
  return useRequiredContext(DialingContext);
}
