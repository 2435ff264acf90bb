// Short forms of the cards' advice, for the "Not responding?" screen and the prompter.
import type { CprAge, Statement } from '@/src/cards/types';

export const CPR_GUIDANCE = {
  call: {
    text: 'Call for help on speaker',
    sourceIds: ['ifrc-2025'],
    factKeys: ['cpr-adult.2', 'cpr-adult.3'],
  },
  fetchAed: {
    text: 'Send someone for the AED (defibrillator)',
    sourceIds: ['ifrc-2025', 'rcuk-bls-2021'],
    factKeys: ['cpr-adult.7'],
  },
  abnormalBreathing: {
    text: 'Gasps are not normal. Unsure means no.',
    sourceIds: ['ifrc-2025'],
    factKeys: ['cpr-adult.sign-2', 'cpr-adult.6'],
  },
  checkBreathing: {
    text: 'Tilt the head and lift the chin. Keep a baby’s head level. Check for no more than 10 seconds.',
    sourceIds: ['ifrc-2025'],
    factKeys: ['cpr-adult.4', 'cpr-child-infant.5'],
  },
  onBack: {
    text: 'On their back.',
    sourceIds: ['aha-red-cross-2024', 'dan-thalmann-2004'],
    factKeys: ['cpr-adult.23'],
  },
  blow: {
    text: 'Blow until the chest lifts',
    sourceIds: ['ifrc-2025'],
    factKeys: ['cpr-adult.14', 'cpr-child-infant.8'],
  },
  carryOn: {
    text: 'Not breathing normally? Carry on with CPR unless the AED or a professional says to pause.',
    sourceIds: ['ifrc-2025'],
    factKeys: ['cpr-adult.19'],
  },
  keepWatching: {
    text: 'If they have revived, keep watching. Breathing can stop again.',
    sourceIds: ['ifrc-2025'],
    factKeys: ['cpr-adult.20'],
  },
} satisfies Record<string, Statement>;

export const BREATH_CUES: Record<CprAge, Statement> = {
  adult: {
    text: 'Tilt the head, pinch the nose, seal your mouth over theirs',
    sourceIds: [],
    factKeys: ['cpr-adult.24'],
  },
  child: {
    text: 'Tilt the head, pinch the nose, seal your mouth over theirs',
    sourceIds: [],
    factKeys: ['cpr-child-infant.4', 'cpr-child-infant.20', 'cpr-child-infant.8'],
  },
  baby: {
    text: 'Head level, your mouth over their mouth and nose',
    sourceIds: ['ifrc-2025'],
    factKeys: ['cpr-child-infant.5', 'cpr-child-infant.9'],
  },
};
