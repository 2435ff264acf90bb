// Resolves manifest entries at Europe PMC and downloads the full text of those that may be reused.
import { z } from 'zod';

import { requestText, type EuropePmcOptions } from './europePmcClient';
import { requireOpenLicence } from './licences';
import { capturePaperResult, type PaperResult } from './paperResult';
import { parseJats } from './parseJats';
import type { ManifestEntry } from './readManifest';
import type { SourcePaper } from './sourcePaper';

/** Compared exactly, because "cc by" is a prefix of "cc by-nc-nd". */
const OPEN_RECORD_LICENCES = ['cc by', 'cc0', 'public domain'];

const recordSchema = z.object({
  pmcid: z.string().optional(),
  doi: z.string().optional(),
  title: z.string(),
  authorString: z.string().optional(),
  pubYear: z.coerce.number().int().optional(),
  journalInfo: z.object({ journal: z.object({ title: z.string() }) }).optional(),
  pubTypeList: z.object({ pubType: z.array(z.string()) }).optional(),
  license: z.string().default(''),
  isOpenAccess: z.string().optional(),
  inEPMC: z.string().optional(),
});

const searchResponseSchema = z.object({ resultList: z.object({ result: z.array(recordSchema) }) });

type SearchRecord = z.infer<typeof recordSchema>;

export async function* fetchEuropePmcPapers(
  entries: ManifestEntry[],
  options: EuropePmcOptions,
): AsyncGenerator<PaperResult> {
  for (const entry of entries) {
    yield capturePaperResult(String(entry.doi ?? entry.pmcid), () => fetchPaper(entry, options));
  }
}

async function fetchPaper(entry: ManifestEntry, options: EuropePmcOptions): Promise<SourcePaper> {
  const record = await findRecord(entry, options);
  const pmcid = requireReusableFullText(record);
  const article = parseJats(await requestText(options, `/${pmcid}/fullTextXML`));
  return {
    reference: {
      id: pmcid,
      title: record.title.replace(/<\/?(i|b|sub|sup)>|\.$/g, ''),
      authors: record.authorString?.replace(/\.$/, '').split(', ') ?? [],
      journal: record.journalInfo?.journal.title ?? null,
      year: record.pubYear ?? null,
      doi: record.doi ?? null,
      pmcid,
      licence: requireOpenLicence(article.licenceStatement),
    },
    topics: entry.topics,
    sections: article.sections,
  };
}

async function findRecord(
  { doi, pmcid }: ManifestEntry,
  options: EuropePmcOptions,
): Promise<SearchRecord> {
  // A quoted PMCID is reported to match nothing.
  const query = doi ? `DOI:"${doi}"` : `PMCID:${pmcid}`;
  const parameters = new URLSearchParams({ query, resultType: 'core', format: 'json' });
  const responseText = await requestText(options, `/search?${parameters}`);
  const records = searchResponseSchema
    .parse(JSON.parse(responseText))
    .resultList.result.filter((record) =>
      doi ? record.doi?.toLowerCase() === doi.toLowerCase() : record.pmcid === pmcid,
    );
  if (records.length === 0) throw new Error(`Europe PMC has no record for query=${query}`);
  return records.find((record) => record.pmcid) ?? records[0];
}

/** Returns the record's PMCID. */
function requireReusableFullText(record: SearchRecord): string {
  const { license, pmcid, isOpenAccess, inEPMC, pubTypeList } = record;
  if (!OPEN_RECORD_LICENCES.includes(license)) {
    throw new Error(`license="${license}" is not CC BY, CC0 or public domain`);
  }
  if (!pmcid || isOpenAccess !== 'Y' || inEPMC !== 'Y') {
    throw new Error(
      `no open full text: pmcid=${pmcid}, isOpenAccess=${isOpenAccess}, inEPMC=${inEPMC}`,
    );
  }
  const retractionType = pubTypeList?.pubType.find((pubType) => /retract/i.test(pubType));
  if (retractionType) throw new Error(`the paper is retracted: pubType="${retractionType}"`);
  return pmcid;
}
