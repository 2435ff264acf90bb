// Advice around a call. `factKeys` are rows of docs/evidence/calls.md.
import type { RadioCall } from './buildRadioScript';

export interface CallGuidance {
  texts: string[];
  factKeys: string[];
  sourceIds: string[];
}

interface RadioCallText {
  label: string;
  purpose: string;
  instruction: string;
  guidance: CallGuidance;
}

export const HOTLINE_GUIDANCE: CallGuidance = {
  texts: [
    'If life is at risk, call the local emergency number first and the hotline second.',
    'Be ready to give every dive of the last 48 hours, any flight or travel to altitude since, and a DAN membership number if there is one.',
    'If the call drops and nobody rings back within minutes, call again.',
  ],
  factKeys: [
    'dive-hotline.1',
    'dive-hotline.7',
    'dive-hotline.15',
    'dive-hotline.17',
    'dive-hotline.18',
  ],
  sourceIds: ['dan-hotline', 'dan-thalmann-2004', 'nz-underwater-dci'],
};

export const RADIO_CALLS: Record<RadioCall, RadioCallText> = {
  mayday: {
    label: 'MAYDAY',
    purpose: 'Life in danger, or possible decompression illness',
    instruction:
      'Use the distress (DSC) button if there is one, and wait up to 15 seconds. Then hold the talk button and speak slowly.',
    guidance: {
      texts: ['Let go of the talk button and listen.', 'If nobody answers, repeat the call.'],
      factKeys: ['vhf-mayday.2', 'vhf-mayday.3', 'vhf-mayday.4', 'vhf-mayday.13', 'vhf-mayday.14'],
      sourceIds: ['fcc-distress-2020', 'simrad-mca-distress', 'cobra-vhf-2006'],
    },
  },
  panPan: {
    label: 'PAN-PAN',
    purpose: 'A stable person who needs medical advice',
    instruction: 'Hold the talk button and speak slowly.',
    guidance: {
      texts: [
        'Let go of the talk button and listen.',
        'If things get worse, call again with MAYDAY.',
      ],
      factKeys: ['vhf-pan-pan.1', 'vhf-mayday.3', 'vhf-mayday.13', 'vhf-pan-pan.7'],
      sourceIds: ['maritime-knowledge-urgency', 'yachting-monthly-mayday', 'cobra-vhf-2006'],
    },
  },
};
