// Names gas mixes as divers do.
import type { Dive, GasMix } from './dive';

// Shearwater computers log pure oxygen as 99 %.
const MIN_PURE_OXYGEN_PERCENT = 99;

/** `Air`, `Nitrox 32`, `Trimix 18/45` or `Oxygen`. */
export function formatGasName({ o2, he }: GasMix): string {
  const oxygenPercent = Math.round(o2 * 100);
  const heliumPercent = Math.round(he * 100);
  if (heliumPercent > 0) {
    const family = oxygenPercent + heliumPercent === 100 ? 'Heliox' : 'Trimix';
    return `${family} ${oxygenPercent}/${heliumPercent}`;
  }
  if (oxygenPercent >= MIN_PURE_OXYGEN_PERCENT) return 'Oxygen';
  return oxygenPercent === 21 ? 'Air' : `Nitrox ${oxygenPercent}`;
}

/** What the diver breathed, such as `Air, Nitrox 50` or `Rebreather, Trimix 18/45`. */
export function formatDiveGases({ mode, gas }: Pick<Dive, 'mode' | 'gas'>): string {
  const gasNames = gas.map(formatGasName);
  switch (mode) {
    case 'open_circuit':
      return gasNames.join(', ');
    case 'closed_circuit':
      return ['Rebreather', ...gasNames].join(', ');
    case 'semi_closed':
      return ['Semi-closed', ...gasNames].join(', ');
    case 'gauge':
      return 'Gas not logged';
    case 'freedive':
      return 'Freedive';
  }
}

export function describeStartingGas({ mode, gas }: Pick<Dive, 'mode' | 'gas'>): {
  label: string;
  value: string;
} {
  if (mode === 'freedive') return { label: 'Type', value: 'Freedive' };
  if (mode === 'gauge') return { label: 'Gas', value: 'Unknown' };
  return { label: mode === 'closed_circuit' ? 'Diluent' : 'Gas', value: formatGasName(gas[0]) };
}
