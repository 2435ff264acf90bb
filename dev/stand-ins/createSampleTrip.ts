// Invented dives that show each kind of result. They are test data, not dive plans.
import { AIR, type Dive, type DiveSample } from '@/src/dives/dive';
import { addWallClockSeconds } from '@/src/dives/wallClock';

type Waypoint = [minute: number, depthM: number, gasIdx?: number];

const SAMPLE_INTERVAL_S = 10;
const NITROX_32 = { o2: 0.32, he: 0 };
const TRIMIX_GASES = [
  { o2: 0.18, he: 0.45 },
  { o2: 0.5, he: 0 },
  { o2: 1, he: 0 },
];

// prettier-ignore
const PROFILES = {
  wall: [[0, 0], [2, 26], [7, 31], [14, 28], [20, 29], [25, 19], [31, 12], [38, 7], [41, 5], [50, 4], [52, 0]],
  reef: [[0, 0], [2, 14], [10, 19], [22, 16], [34, 13], [44, 8], [47, 5], [51, 5], [52, 0]],
  wreck: [[0, 0], [2, 27], [9, 29], [17, 26], [25, 27], [29, 18], [33, 9], [34, 5], [37, 5], [38, 0]],
  lagoon: [[0, 0], [2, 6], [15, 8], [30, 7], [40, 4], [42, 0]],
  trimix: [[0, 0], [3, 58], [20, 55], [24, 27], [27, 21, 1], [31, 18, 1], [37, 12, 1], [44, 9, 1], [48, 6, 2], [68, 5, 2], [72, 0, 2]],
} satisfies Record<string, Waypoint[]>;

/** The last dives are on the morning of `today`, a date such as `2027-01-09`. */
export function createSampleTrip(today: string): Dive[] {
  function createDive(daysAgo: number, time: string, waypoints: Waypoint[], gas = [AIR]): Dive {
    const samples = interpolateSamples(waypoints);
    return {
      startAt: addWallClockSeconds(`${today}T${time}:00`, -daysAgo * 24 * 3600),
      durationS: samples[samples.length - 1].tS,
      maxDepthM: Math.max(...samples.map(({ depthM }) => depthM)),
      mode: 'open_circuit',
      gas,
      source: 'file',
      samples,
    };
  }

  return [
    { ...createDive(12, '09:30', PROFILES.wreck), mode: 'gauge' },
    createDive(12, '13:05', PROFILES.reef),
    createDive(6, '10:15', PROFILES.trimix, TRIMIX_GASES),
    createDive(1, '08:20', PROFILES.wall, [NITROX_32]),
    createDive(1, '12:05', PROFILES.wreck),
    createDive(1, '19:10', PROFILES.lagoon),
    createDive(0, '09:05', PROFILES.reef, [NITROX_32]),
    createDive(0, '12:40', PROFILES.wall),
  ];
}

function interpolateSamples(waypoints: Waypoint[]): DiveSample[] {
  const samples: DiveSample[] = [];
  waypoints.forEach(([startMinute, startDepthM, gasIdx = 0], index) => {
    const [endMinute, endDepthM] = waypoints[index + 1] ?? [startMinute + 0.1, 0];
    for (let tS = startMinute * 60; tS < endMinute * 60; tS += SAMPLE_INTERVAL_S) {
      const fraction = (tS / 60 - startMinute) / (endMinute - startMinute);
      const depthM = startDepthM + fraction * (endDepthM - startDepthM);
      const noiseM = Math.min(depthM / 40, 0.3) * (Math.sin(tS / 37) + Math.sin(tS / 83));
      samples.push({ tS, depthM: Math.round((depthM + noiseM) * 10) / 10, gasIdx });
    }
  });
  return samples;
}
