// Two simulated Shearwaters, one for each protocol variant, behind the `dive-computer` scenario.
import { createLongLog } from '@/dev/samples/dives/sampleDives';
import { createScenario, type Scenario } from '@/dev/scenario';
import { delay } from '@/src/async/delay';
import type { DiveComputer } from '@/src/services/DiveComputer';
import { SCAN_DURATION_MS } from '@/src/shearwater/discovery';
import { DiveComputerError, type DiveComputerErrorCode } from '@/src/shearwater/DiveComputerError';
import { openSession } from '@/src/shearwater/session';
import type { ByteTransport } from '@/src/shearwater/transport';

import { createSimulatedFirmware, type Firmware } from './shearwater/createSimulatedFirmware';
import { createSimulatedTransport } from './shearwater/createSimulatedTransport';

const CONDITIONS = [
  'works',
  'drops-link',
  'stops-answering',
  'never-answers',
  'nothing-found',
  'no-dives',
  '800-dives',
  'permission-denied',
  'bluetooth-off',
] as const;
type Condition = (typeof CONDITIONS)[number];

const DEVICES = [
  {
    id: 'perdix-2',
    name: 'Perdix 2',
    rssi: -48,
    variant: 1,
    serialNumber: 'A51C07E2',
    modelNumber: 11,
  },
  {
    id: 'perdix-3',
    name: 'Perdix 3',
    rssi: -82,
    variant: 2,
    serialNumber: 'B7300F19',
    modelNumber: 14,
  },
] as const;
const SCAN_ERROR_CODES: Partial<Record<Condition, DiveComputerErrorCode>> = {
  'permission-denied': 'permission_denied',
  'bluetooth-off': 'bluetooth_off',
};
const DIVE_COUNTS: Partial<Record<Condition, number>> = { 'no-dives': 0, '800-dives': 800 };
const DEFAULT_DIVE_COUNT = 8;
const DIVE_COUNT_BEFORE_FAULT = 3;
const ADVERTISING_INTERVAL_MS = 500;
const LATENCY_MS = 40;

interface FakeDiveComputer extends DiveComputer {
  scenarios: [Scenario<Condition>];
}

export function createFakeDiveComputer(): FakeDiveComputer {
  const scenario = createScenario('dive-computer', CONDITIONS);
  return {
    scenarios: [scenario],
    async scan(onDevice, signal) {
      const condition = scenario.getState();
      const errorCode = SCAN_ERROR_CODES[condition];
      if (errorCode) throw new DiveComputerError(errorCode, `Scenario dive-computer=${condition}`);
      for (const { id, name, rssi } of condition === 'nothing-found' ? [] : DEVICES) {
        await delay(ADVERTISING_INTERVAL_MS);
        if (signal.aborted) return;
        onDevice({ id, name, rssi });
      }
      const abort = new Promise((resolve) => signal.addEventListener('abort', resolve));
      await Promise.race([abort, delay(SCAN_DURATION_MS)]);
    },
    connect: (deviceId, signal) =>
      openSession(createTransport(deviceId, scenario.getState()), signal),
  };
}

function createTransport(deviceId: string, condition: Condition): ByteTransport {
  const [device] = DEVICES.filter(({ id }) => id === deviceId);
  const dives = createLongLog(new Date(), DIVE_COUNTS[condition] ?? DEFAULT_DIVE_COUNT);
  const firmware = createSimulatedFirmware(dives, device);

  let openedDiveCount = 0;
  const countingFirmware: Firmware = (request) => {
    const isDiveOpening = request[0] === 0x35 && request[1] === 0x10;
    if (isDiveOpening) openedDiveCount += 1;
    return firmware(request);
  };
  return createSimulatedTransport(countingFirmware, {
    variant: device.variant,
    latencyMs: LATENCY_MS,
    selectFault() {
      if (condition === 'never-answers') return 'lose-packet';
      if (openedDiveCount <= DIVE_COUNT_BEFORE_FAULT) return null;
      if (condition === 'drops-link') return 'drop-link';
      return condition === 'stops-answering' ? 'lose-packet' : null;
    },
  });
}
