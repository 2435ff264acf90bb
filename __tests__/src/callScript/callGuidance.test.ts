import { getRegisterRow } from '@/__tests__/support/evidenceRegister';
import { HOTLINE_ADVICE, RADIO_CALLS } from '@/src/callScript/callGuidance';

const radioAdvice = Object.values(RADIO_CALLS).flatMap(({ adviceBefore, adviceAfter }) => [
  ...adviceBefore,
  ...adviceAfter,
]);

it.each([...HOTLINE_ADVICE, ...new Set(radioAdvice)])(
  'cites the sources that the register gives for $factKey',
  ({ factKey, sourceIds }) => {
    expect(sourceIds).toEqual(getRegisterRow(factKey).sourceIds);
  },
);
