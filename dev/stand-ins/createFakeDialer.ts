// Dialler stand-in: shows the number and never places a call.
import { createScenario, type Scenario } from '@/dev/scenario';
import { standInNotice } from '@/dev/standInNotice';
import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';
import type { Dialer } from '@/src/services/Dialer';

const CONDITIONS = ['works', 'fails'] as const;

interface FakeDialer extends Dialer {
  scenarios: [Scenario<(typeof CONDITIONS)[number]>];
  dialedNumbers: string[];
}

export function createFakeDialer(): FakeDialer {
  const condition = createScenario('dialer', CONDITIONS);
  const dialedNumbers: string[] = [];
  return {
    scenarios: [condition],
    dialedNumbers,
    async dialNumber(phoneNumber) {
      if (condition.getState() === 'fails')
        throw new Error(`Unable to open URL: tel:${phoneNumber}`);
      dialedNumbers.push(phoneNumber);
      standInNotice.setState(
        `A phone would dial ${formatPhoneNumber(phoneNumber)} now. No call was placed.`,
      );
    },
  };
}
