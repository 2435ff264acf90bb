// The numbers that the user can dial: the call bar's two, and the others for the region.
import { formatPhoneNumber } from './formatPhoneNumber';
import { FALLBACK_HOTLINE, FALLBACK_LOCAL_NUMBER, type Region } from './regions';
import { type CallNumbers, type PlanNumbers, replaceExcludedNumbers } from './resolveCallNumbers';

export interface CallTarget {
  /** 'emergency' covers local, alternate and coast guard numbers. */
  kind: 'emergency' | 'hotline';
  label: string;
  number: string;
}

export interface OtherTarget extends CallTarget {
  /** Also shown on Home, directly below the call buttons. */
  isProminent: boolean;
}

export function formatCallTarget({ label, number }: CallTarget): string {
  return `${label}, ${formatPhoneNumber(number)}`;
}

export function getLocalTarget({ localNumber }: CallNumbers): CallTarget {
  return { kind: 'emergency', label: 'Local emergency', number: localNumber };
}

export function getHotlineTarget({ hotline }: CallNumbers): CallTarget {
  return { kind: 'hotline', label: 'Dive hotline', number: hotline.number };
}

export function getRegionTarget({ name, localNumber }: Region): CallTarget {
  const number = localNumber ?? FALLBACK_LOCAL_NUMBER;
  return { kind: 'emergency', label: `${name} emergency`, number };
}

function listRegionTargets(region: Region, source: CallNumbers['source']): OtherTarget[] {
  const emergencyNumbers = [
    { label: `${region.name} emergency`, number: region.localNumber },
    { label: 'Sea rescue', number: region.coastGuardNumber },
    ...region.alternateNumbers.map((number) => ({ label: 'Also try', number })),
    ...region.subregions.map(({ name, localNumber }) => ({ label: name, number: localNumber })),
  ];
  return [
    ...emergencyNumbers.flatMap(({ label, number }): OtherTarget[] =>
      number ? [{ kind: 'emergency', label, number, isProminent: true }] : [],
    ),
    ...[region.hotline, ...region.alternateHotlines].map(
      ({ label, number, domesticOnly }): OtherTarget => ({
        kind: 'hotline',
        label,
        number,
        // Local divers are taught the toll-free lines, and a plan must not hide the main one.
        isProminent: domesticOnly || (source === 'plan' && number === region.hotline.number),
      }),
    ),
  ];
}

function listPlanTargets({ name, localNumber, hotlineNumber }: PlanNumbers): OtherTarget[] {
  const label = `Plan: ${name}`;
  return [
    { kind: 'emergency', label, number: localNumber, isProminent: false },
    { kind: 'hotline', label, number: hotlineNumber, isProminent: false },
  ];
}

const FALLBACK_TARGETS: OtherTarget[] = [
  {
    kind: 'emergency',
    label: 'International emergency',
    number: FALLBACK_LOCAL_NUMBER,
    isProminent: false,
  },
  {
    kind: 'hotline',
    label: FALLBACK_HOTLINE.label,
    number: FALLBACK_HOTLINE.number,
    isProminent: false,
  },
];

/** Each number once, without the two that the call bar already shows. */
export function listOtherTargets(
  callNumbers: CallNumbers,
  plan: PlanNumbers | null,
): OtherTarget[] {
  const { source, region, localNumber, hotline } = callNumbers;
  const targets = [
    ...(region ? listRegionTargets(region, source) : []),
    ...(plan ? listPlanTargets(replaceExcludedNumbers(plan)) : []),
    ...FALLBACK_TARGETS,
  ].filter(({ number }) => number !== localNumber && number !== hotline.number);
  return targets.filter(
    (target) => target === targets.find(({ number }) => number === target.number),
  );
}
