// Types the bundled emergency-number file and loads it on first use, after the first frame.
type Confidence = 'high' | 'medium' | 'low' | 'none';

export interface HotlineRow {
  id: string;
  label: string;
  number: string;
  domesticOnly: boolean;
  confidence: Confidence;
}

export interface RegionRow {
  regionCode: string;
  name: string;
  localNumber: string | null;
  alternateNumbers?: { number: string }[];
  subregions?: { name: string; localNumber: string }[];
  coastGuardNumber?: string;
  hotlineId: string;
  alternateHotlineIds?: string[];
  confidence: Confidence;
}

interface NumberData {
  /** ISO date. */
  compiledOn: string;
  hotlines: HotlineRow[];
  excludedHotlineNumbers: { number: string; replacementHotlineId: string }[];
  regions: RegionRow[];
  sources: { id: string; citation: string; url: string | null }[];
}

export function loadNumberData(): NumberData {
  return require('@/assets/data/emergency-numbers.json');
}
