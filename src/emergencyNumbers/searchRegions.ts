// Finds regions by name, ISO code, or the name of an island or area that divers know better.
import { listRegions, type Region } from './regions';

const SEARCH_ALIASES: Record<string, string[]> = {
  AE: ['UAE', 'Dubai', 'Fujairah'],
  AU: ['Great Barrier Reef', 'Tasmania'],
  BQ: ['Bonaire', 'Saba', 'St Eustatius', 'Sint Eustatius', 'Statia'],
  BR: ['Fernando de Noronha'],
  CI: ['Ivory Coast'],
  CL: ['Easter Island'],
  CO: ['Malpelo', 'San Andrés'],
  CR: ['Cocos Island'],
  CV: ['Cabo Verde'],
  CZ: ['Czech Republic'],
  DJ: ['Red Sea'],
  EC: ['Galápagos'],
  EG: ['Red Sea', 'Sinai', 'Dahab', 'Hurghada', 'Sharm el-Sheikh', 'Marsa Alam'],
  ER: ['Red Sea'],
  ES: ['Canary Islands', 'Tenerife', 'Lanzarote', 'Gran Canaria', 'Mallorca', 'Ibiza'],
  FM: ['Chuuk', 'Truk', 'Yap', 'Pohnpei', 'Kosrae'],
  FR: ['Corsica'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland', 'Orkney'],
  GR: ['Crete'],
  HN: ['Roatán', 'Utila'],
  ID: ['Bali', 'Komodo', 'Lombok', 'Raja Ampat', 'Sulawesi'],
  IL: ['Red Sea', 'Eilat'],
  IN: ['Andaman Islands', 'Lakshadweep'],
  IT: ['Sardinia', 'Sicily'],
  JO: ['Red Sea', 'Aqaba'],
  JP: ['Okinawa'],
  MP: ['Saipan'],
  MT: ['Gozo'],
  MX: ['Cozumel', 'Socorro', 'Yucatán', 'Baja California'],
  MY: ['Sabah', 'Sipadan'],
  NL: ['Holland'],
  PF: ['Tahiti', 'Bora Bora', 'Fakarava', 'Rangiroa'],
  PG: ['PNG'],
  PH: ['Cebu', 'Palawan'],
  PT: ['Azores', 'Madeira'],
  SA: ['Red Sea'],
  SD: ['Red Sea'],
  SH: ['Ascension Island', 'Tristan da Cunha'],
  SZ: ['Swaziland'],
  TH: ['Koh Tao', 'Phuket', 'Similan Islands'],
  TL: ['East Timor'],
  TR: ['Turkey'],
  TZ: ['Zanzibar'],
  US: ['USA', 'United States of America', 'California', 'Florida', 'Hawaii'],
  VG: ['BVI'],
  VI: ['USVI'],
  YE: ['Red Sea'],
};

interface SearchEntry {
  region: Region;
  name: string;
  aliases: string[];
}

let searchEntries: SearchEntry[] | undefined;

/** Lower-case words without accents or punctuation, each preceded by one space. */
function normalizeText(text: string): string {
  const words = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/&/g, ' and ')
    .split(/[\s(),-]+/);
  return words.map((word) => word && ` ${word}`).join('');
}

function createSearchEntry(region: Region): SearchEntry {
  const names = [region.name, ...(SEARCH_ALIASES[region.regionCode] ?? [])].map(normalizeText);
  const spelledOutNames = names.map((name) => name.replace(' st ', ' saint '));
  return { region, name: names[0], aliases: [...names, ...spelledOutNames] };
}

function getSearchEntries(): SearchEntry[] {
  searchEntries ??= listRegions()
    .map(createSearchEntry)
    .sort((left, right) => (left.name < right.name ? -1 : 1));
  return searchEntries;
}

/** Best matches first, then by name. A blank query returns every region. */
export function searchRegions(query: string): Region[] {
  const term = normalizeText(query).replace(/^ the /, ' ');
  const matchersByRank: ((entry: SearchEntry) => boolean)[] = [
    ({ aliases }) => aliases.includes(term),
    ({ name }) => name.startsWith(term),
    ({ region }) => region.regionCode === term.trim().toUpperCase(),
    ({ aliases }) => aliases.some((alias) => alias.includes(term)),
  ];
  const matches = matchersByRank.flatMap((isMatch) => getSearchEntries().filter(isMatch));
  return [...new Set(matches)].map(({ region }) => region);
}
