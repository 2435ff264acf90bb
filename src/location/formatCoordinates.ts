// Writes latitude and longitude for a dispatcher, a chart plotter and the voice.
import { formatCount } from '@/src/text/formatCount';

import type { Position } from './geometry';

interface DegreesAndMinutes {
  degrees: number;
  minutes: string;
  hemisphere: 'north' | 'south' | 'east' | 'west';
}

function splitPosition({ lat, lon }: Position, decimalCount: number): DegreesAndMinutes[] {
  const axes = [
    { angleDeg: lat, hemisphere: lat < 0 ? 'south' : 'north' },
    { angleDeg: lon, hemisphere: lon < 0 ? 'west' : 'east' },
  ] as const;
  return axes.map(({ angleDeg, hemisphere }) => {
    // Rounding before the split carries 59.9996 minutes into the next degree.
    const totalMinutes = Number((Math.abs(angleDeg) * 60).toFixed(decimalCount));
    return {
      degrees: Math.floor(totalMinutes / 60),
      minutes: (totalMinutes % 60).toFixed(decimalCount),
      hemisphere,
    };
  });
}

/** Such as "28.57230, 34.53736". */
export function formatDecimalDegrees({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Latitude, then longitude, such as ["28° 34.338′ N", "34° 32.242′ E"]. */
export function formatDegreesAndMinutes(position: Position): string[] {
  return splitPosition(position, 3).map(
    ({ degrees, minutes, hemisphere }) =>
      `${degrees}° ${minutes.padStart(6, '0')}′ ${hemisphere[0].toUpperCase()}`,
  );
}

/** Two decimals of a minute are 19 m, and quicker to say than three. */
export function formatSpokenCoordinates(position: Position): string {
  return splitPosition(position, 2)
    .map(
      ({ degrees, minutes, hemisphere }) =>
        `${formatCount(degrees, 'degree')} ${minutes} minutes ${hemisphere}`,
    )
    .join(', ');
}
