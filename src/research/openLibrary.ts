// Validates the text of a pack file and loads it for searching.
import MiniSearch from 'minisearch';

import { PackError } from './packFailure';
import { PACK_FORMAT_VERSION, packHeaderSchema, packSchema, type Pack } from './packFormat';
import { listPassages, SEARCH_INDEX_OPTIONS, type IndexDocument, type Passage } from './passages';
import { createTermExtractor, splitTerms, splitWords, type TermExtractor } from './terms';
import { GENERAL_WORDS } from './wordLists';

export interface Library extends Omit<Pack, 'searchIndex'> {
  passages: Passage[];
  passageCounts: Map<string, number>;
  searchIndex: MiniSearch<IndexDocument>;
  extractTerms: TermExtractor;
  generalTerms: Set<string>;
}

/** Throws `PackError` unless `packText` is a complete pack in this app's format. */
export function openLibrary(packText: string): Library {
  try {
    return loadLibrary(parsePack(packText));
  } catch (error) {
    if (error instanceof PackError) throw error;
    const message = `packText (length=${packText.length}) is not a valid pack`;
    throw new PackError('invalid_pack', message, { cause: error });
  }
}

function parsePack(packText: string): Pack {
  const json: unknown = JSON.parse(packText);
  const { formatVersion } = packHeaderSchema.parse(json);
  if (formatVersion !== PACK_FORMAT_VERSION) {
    throw new PackError(
      'unsupported_format',
      `formatVersion=${formatVersion} is not PACK_FORMAT_VERSION=${PACK_FORMAT_VERSION}`,
    );
  }
  return packSchema.parse(json);
}

function loadLibrary(pack: Pack): Library {
  const passages = listPassages(pack.papers);
  const searchIndex = MiniSearch.loadJS(pack.searchIndex, SEARCH_INDEX_OPTIONS);
  if (searchIndex.documentCount !== passages.length) {
    throw new Error(
      `documentCount=${searchIndex.documentCount} is not passageCount=${passages.length}`,
    );
  }

  const extractTerms = createTermExtractor(pack.synonymGroups);
  return {
    ...pack,
    passages,
    passageCounts: createPassageCounts(pack),
    searchIndex,
    extractTerms,
    generalTerms: new Set(splitWords(GENERAL_WORDS).flatMap((word) => extractTerms([word]))),
  };
}

function createPassageCounts({ termsByPassageCount }: Pack): Map<string, number> {
  const passageCounts = new Map<string, number>();
  for (const [passageCount, joinedTerms] of Object.entries(termsByPassageCount)) {
    for (const term of splitTerms(joinedTerms)) passageCounts.set(term, Number(passageCount));
  }
  return passageCounts;
}
