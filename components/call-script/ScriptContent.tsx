// The script of one channel, built from the open incident and the current position.
import { memo, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import type { ScriptField } from '@/src/callScript/scriptLine';
import { useLocation } from '@/src/context/LocationContext';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { useLocationAccessProblem } from '@/src/hooks/useLocationProblem';
import { useNow } from '@/src/hooks/useNow';
import { useScriptIncident } from '@/src/hooks/useScriptIncident';

import { PhoneScript } from './PhoneScript';
import { RadioScript } from './RadioScript';

interface ScriptContentProps {
  channel: 'phone' | 'radio';
  onEdit: (field: ScriptField) => void;
}

// Memoised, so that a keystroke in "Doctor said" does not rebuild the script.
export const ScriptContent = memo(function ScriptContent({
  channel,
  onEdit,
}: ScriptContentProps): ReactElement {
  const accessProblem = useLocationAccessProblem();
  const input = {
    incident: useScriptIncident().incident,
    fix: useLocation().fix,
    depthUnit: useDepthUnit(),
    now: useNow(),
  };
  const Script = channel === 'phone' ? PhoneScript : RadioScript;
  return (
    <>
      {accessProblem && (
        <ActionButton icon="navigate" appearance="tint" {...accessProblem.action} />
      )}
      <Script input={input} onEdit={onEdit} />
    </>
  );
});
