// Puts the result of an import into the user's words.
import { formatCount } from '@/src/text/formatCount';

import type { ImportReport, ImportSkip, ImportSkipReason, RejectedFile } from './importReport';
import { MAX_DEPTH_M, MAX_DURATION_HOURS, MAX_FILE_SIZE_MB } from './limits';

const SKIP_DESCRIPTIONS: Record<
  ImportSkipReason,
  { singular: string; plural?: string; explanation: string }
> = {
  duplicate: {
    singular: 'duplicate',
    plural: 'duplicates',
    explanation: 'Same start and length as a saved dive.',
  },
  overlap: {
    singular: 'probable duplicate',
    plural: 'probable duplicates',
    explanation: 'Overlaps a saved dive. To use this copy, delete that one and import again.',
  },
  no_profile: {
    singular: 'without a profile',
    explanation: 'No depth samples were recorded. You can add such a dive by hand.',
  },
  planned: {
    singular: 'planned dive',
    plural: 'planned dives',
    explanation: 'A plan that was never dived.',
  },
  unreadable_date: {
    singular: 'without a readable date',
    explanation: 'Set the date in your logbook app and export again.',
  },
  too_long: {
    singular: 'too long',
    explanation: `The log runs for more than ${MAX_DURATION_HOURS} hours.`,
  },
  invalid_gas: {
    singular: 'with an impossible gas',
    explanation: 'Correct the oxygen and helium in your logbook app and export again.',
  },
  unreadable_log: {
    singular: 'unreadable',
    explanation: `The computer’s log is damaged, or deeper than ${MAX_DEPTH_M} m.`,
  },
};

const EXPORT_AGAIN = 'Export it again from your logbook app.';

export const REJECTION_DESCRIPTIONS: Record<
  RejectedFile['reason'],
  { cause: string; advice: string }
> = {
  no_samples: {
    cause: 'It has no depth samples.',
    advice: 'Export it again with the dive profiles, or add the dive by hand.',
  },
  no_dates: { cause: 'None of its dives has a readable date.', advice: 'Export it again as UDDF.' },
  only_plans: {
    cause: 'It has dive plans but no recorded dive.',
    advice: 'Export the dives that came from the dive computer.',
  },
  invalid_gas: {
    cause: 'It has an impossible gas mix.',
    advice: SKIP_DESCRIPTIONS.invalid_gas.explanation,
  },
  too_long: {
    cause: `It has a dive longer than ${MAX_DURATION_HOURS} hours.`,
    advice: EXPORT_AGAIN,
  },
  too_deep: {
    cause: `It has a dive deeper than ${MAX_DEPTH_M}\u00a0m.`,
    advice: 'That is often a factory test or a sensor fault. Export again without that dive.',
  },
  truncated: {
    cause: 'It is cut short.',
    advice: 'The download or copy may not have finished. Export or copy it again.',
  },
  malformed: { cause: 'It is damaged.', advice: EXPORT_AGAIN },
  unknown_format: {
    cause: 'It is in an unknown format.',
    advice: 'Export the dives as UDDF. If your logbook app cannot, add them by hand.',
  },
  database: {
    cause: 'It is a database, not an export.',
    advice: 'Open your logbook app and export the dives as UDDF or XML.',
  },
  archive: {
    cause: 'It is a compressed archive.',
    advice: 'Unzip it and choose the files inside, or export the dives as UDDF.',
  },
  empty: { cause: 'It is empty.', advice: EXPORT_AGAIN },
  too_large: {
    cause: `It is larger than ${MAX_FILE_SIZE_MB} MB.`,
    advice: 'Export fewer dives at a time.',
  },
  too_many_samples: {
    cause: 'One of its dives has too many samples.',
    advice: 'The limit is 100,000. Export again without that dive.',
  },
  excessive_nesting: {
    cause: 'Its XML is nested far deeper than any dive log.',
    advice: EXPORT_AGAIN,
  },
  entity_declaration: {
    cause: 'It declares XML entities, which no dive log uses.',
    advice: EXPORT_AGAIN,
  },
  inaccessible: {
    cause: 'The phone could not open it.',
    advice: 'If it is in cloud storage, download it to the phone first.',
  },
};

export function getRejectionTitle(files: RejectedFile[]): string {
  return files.length === 1 ? 'This file could not be read' : 'These files could not be read';
}

export interface SkipGroup {
  /** Such as `9 duplicates`. */
  label: string;
  explanation: string;
  dives: ImportSkip[];
}

export function groupSkippedDives({ skippedDives }: ImportReport): SkipGroup[] {
  return Object.entries(SKIP_DESCRIPTIONS)
    .map(([reason, { singular, plural = singular, explanation }]) => {
      const dives = skippedDives.filter((dive) => dive.reason === reason);
      return { label: formatCount(dives.length, singular, plural), explanation, dives };
    })
    .filter(({ dives }) => dives.length > 0);
}

/** Such as `786 imported, 9 duplicates, 5 without a profile`. */
export function summarizeReport(report: ImportReport): string {
  const parts = [
    `${report.importedDives.length} imported`,
    ...groupSkippedDives(report).map(({ label }) => label),
  ];
  if (report.rejectedFiles.length > 0) {
    parts.push(formatCount(report.rejectedFiles.length, 'unreadable file'));
  }
  return parts.join(', ');
}
