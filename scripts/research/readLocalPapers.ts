// Reads a directory of JATS and text files that a papers.json describes.
import path from 'node:path';

import { z } from 'zod';

import { requireOpenLicence } from './licences';
import { capturePaperResult, type PaperResult } from './paperResult';
import { parseJats } from './parseJats';
import { parseText } from './parseText';
import { readJsonFile, readTextFile } from './readInputFiles';
import type { SourcePaper } from './sourcePaper';

const entrySchema = z.object({
  id: z.string().min(1),
  file: z.string().min(1),
  format: z.enum(['jats', 'text']),
  role: z.string().default('corpus'),
  title: z.string().min(1),
  authors: z.array(z.string()),
  journal: z.string().nullable().default(null),
  year: z.int().nullable().default(null),
  doi: z.string().nullable().default(null),
  pmcid: z.string().nullable().default(null),
  licence: z.string().nullish(),
  topics: z.array(z.string()).default([]),
});

export function readLocalPapers(papersDirectory: string): Promise<PaperResult[]> {
  const entries = readJsonFile(path.join(papersDirectory, 'papers.json'), z.array(entrySchema));
  return Promise.all(
    entries.map((entry) =>
      capturePaperResult(entry.id, async () => readPaper(papersDirectory, entry)),
    ),
  );
}

function readPaper(papersDirectory: string, entry: z.infer<typeof entrySchema>): SourcePaper {
  const { file, format, role, topics, ...citation } = entry;
  if (role !== 'corpus') throw new Error(`role="${role}" is not "corpus"`);

  const reference = { ...citation, licence: requireOpenLicence(entry.licence ?? '') };
  const text = readTextFile(path.join(papersDirectory, file));
  if (format === 'text') return { reference, topics, sections: parseText(text) };

  const { licenceStatement, sections } = parseJats(text);
  // A restriction in the article itself overrides papers.json.
  if (licenceStatement !== '') requireOpenLicence(licenceStatement);
  return { reference, topics, sections };
}
