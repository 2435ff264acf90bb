// Opens the dialler and records that in the incident. Components reach it through useDialer.
import { useCallback, useMemo, useRef, useState } from 'react';

import { useIncidentStore } from '@/src/context/IncidentContext';
import { useServices } from '@/src/context/ServicesContext';
import { type CallTarget, formatCallTarget } from '@/src/emergencyNumbers/callTargets';

export interface Dialing {
  dialTarget: (target: CallTarget) => void;
  /** The number for which the dialler last failed to open. */
  failedTarget: CallTarget | null;
  dismissFailure: () => void;
}

const DOUBLE_TAP_INTERVAL_MS = 1000;

export function useDialing(): Dialing {
  const { clock, dialer } = useServices();
  const incidentStore = useIncidentStore();
  const [failedTarget, setFailedTarget] = useState<CallTarget | null>(null);
  const lastTap = useRef({ number: '', atMs: 0 });

  const dialTarget = useCallback(
    (target: CallTarget) => {
      // The dialler opens first, and on every tap: nothing below may delay or prevent a call.
      const dialRequest = dialer.dialNumber(target.number);
      setFailedTarget(null);

      const atMs = clock.getMonotonicMs();
      const isDoubleTap =
        target.number === lastTap.current.number &&
        atMs - lastTap.current.atMs < DOUBLE_TAP_INTERVAL_MS;
      lastTap.current = { number: target.number, atMs };
      const text = formatCallTarget(target);
      const event = isDoubleTap
        ? null
        : incidentStore.logEvent({ kind: 'call', refId: target.kind, text });

      dialRequest.catch(() => {
        setFailedTarget(target);
        if (!event) return;
        incidentStore.removeEvent(event.id);
        incidentStore.logEvent({ kind: 'note', text: `The call did not start: ${text}` });
      });
    },
    [clock, dialer, incidentStore],
  );

  return useMemo(
    () => ({ dialTarget, failedTarget, dismissFailure: () => setFailedTarget(null) }),
    [dialTarget, failedTarget],
  );
}
