// The line that says where the call bar's numbers come from.
import { useCallNumbers } from '@/src/context/CallNumbersContext';
import { useLocation } from '@/src/context/LocationContext';
import { describeOrigin } from '@/src/emergencyNumbers/describeCallNumbers';
import { formatFixAge } from '@/src/location/positionFix';

import { useNow } from './useNow';

export function useNumberOrigin(): string {
  const { callNumbers } = useCallNumbers();
  const { fix } = useLocation();
  const now = useNow();
  return describeOrigin(callNumbers, fix && formatFixAge(fix, now.epochMs));
}
