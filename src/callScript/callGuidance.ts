// Advice around a call. Each `factKey` is a row of docs/evidence/calls.md.
import type { RadioCall } from './buildRadioScript';

export interface CallAdvice {
  text: string;
  factKey: string;
  sourceIds: string[];
}

interface RadioCallText {
  label: string;
  purpose: string;
  adviceBefore: CallAdvice[];
  adviceAfter: CallAdvice[];
}

export const HOTLINE_ADVICE: CallAdvice[] = [
  {
    text: 'If life is at risk, call the local emergency number first and the hotline second.',
    factKey: 'dive-hotline.1',
    sourceIds: ['dan-hotline', 'dan-thalmann-2004'],
  },
  {
    text: 'Cover every dive of the last 48 hours, with surface intervals, ascent rates and gases.',
    factKey: 'dive-hotline.7',
    sourceIds: ['dan-thalmann-2004'],
  },
  {
    text: 'Say what first aid you gave, when and how you gave oxygen, and whether it helped.',
    factKey: 'dive-hotline.9',
    sourceIds: ['dan-thalmann-2004'],
  },
  { text: 'Say how much oxygen you have left.', factKey: 'dive-hotline.16', sourceIds: [] },
  {
    text: 'Mention any earlier decompression illness.',
    factKey: 'dive-hotline.12',
    sourceIds: ['nz-underwater-dci', 'us-navy-diving-manual'],
  },
  {
    text: 'Mention diving at altitude, or travel to altitude since the dive.',
    factKey: 'dive-hotline.15',
    sourceIds: ['nz-underwater-dci'],
  },
  {
    text: 'Give their DAN membership number if they have one.',
    factKey: 'dive-hotline.17',
    sourceIds: ['dan-hotline', 'dan-hotline-2016'],
  },
  {
    text: 'If a call to DAN drops and they do not ring back within minutes, call again.',
    factKey: 'dive-hotline.18',
    sourceIds: ['dan-hotline'],
  },
];

const SPEAKING_ADVICE: CallAdvice = {
  text: 'Hold the talk button and speak slowly.',
  factKey: 'vhf-mayday.3',
  sourceIds: ['cobra-vhf-2006'],
};

const LISTENING_ADVICE: CallAdvice = {
  text: 'After “Over”, let go of the talk button and listen.',
  factKey: 'vhf-mayday.13',
  sourceIds: ['cobra-vhf-2006'],
};

export const RADIO_CALLS: Record<RadioCall, RadioCallText> = {
  mayday: {
    label: 'MAYDAY',
    purpose: 'Life in danger, or possible decompression illness',
    adviceBefore: [
      {
        text: 'Send the distress (DSC) alert if the radio has one. Speak once it is acknowledged, or after about 15 seconds.',
        factKey: 'vhf-mayday.2',
        sourceIds: ['simrad-mca-distress'],
      },
      SPEAKING_ADVICE,
    ],
    adviceAfter: [
      LISTENING_ADVICE,
      {
        text: 'If nobody answers, repeat the call.',
        factKey: 'vhf-mayday.14',
        sourceIds: ['motorola-vhf-2011', 'cobra-vhf-2006'],
      },
    ],
  },
  panPan: {
    label: 'PAN-PAN',
    purpose: 'A stable person who needs medical advice',
    adviceBefore: [SPEAKING_ADVICE],
    adviceAfter: [
      LISTENING_ADVICE,
      {
        text: 'If things get worse, call again with MAYDAY.',
        factKey: 'vhf-pan-pan.7',
        sourceIds: ['yachting-monthly-mayday'],
      },
    ],
  },
};
