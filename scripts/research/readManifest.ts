// The list of papers to fetch, and the example questions to offer.
import path from 'node:path';

import { z } from 'zod';

import { readJsonFile } from './readInputFiles';

const entrySchema = z
  .object({
    doi: z.string().min(1).nullish(),
    pmcid: z
      .string()
      .regex(/^PMC\d+$/)
      .nullish(),
    topics: z.array(z.string()),
  })
  .refine((entry) => entry.doi || entry.pmcid, 'doi or pmcid is required');

const manifestSchema = z.object({
  exampleQuestions: z.array(z.string()).default([]),
  papers: z.array(entrySchema),
});

export type ManifestEntry = z.infer<typeof entrySchema>;

export function readManifest(
  manifestPath = path.join(__dirname, 'manifest.json'),
): z.infer<typeof manifestSchema> {
  return readJsonFile(manifestPath, manifestSchema);
}
