import { OPEN_RECORD, runWithEuropePmcServer } from '@/__tests__/support/europePmcServer';
import { createJats } from '@/__tests__/support/researchPapers';
import { fetchEuropePmcPapers } from '@/scripts/research/fetchEuropePmcPapers';

function fetchPaper({ entry = { doi: OPEN_RECORD.doi }, recordFields = {}, ...responses } = {}) {
  const records = [{ ...OPEN_RECORD, ...recordFields }];
  return runWithEuropePmcServer(
    { records, fullText: createJats(), ...responses },
    async ({ baseUrl, requestUrls }) => {
      const results = fetchEuropePmcPapers([{ ...entry, topics: [] }], {
        baseUrl,
        requestIntervalMs: 0,
      });
      return { ...(await results.next()).value, requestUrls };
    },
  );
}

it('takes the reference from the record and the licence from the article', async () => {
  const { paper } = await fetchPaper();
  expect(paper.reference).toEqual({
    id: 'PMC1',
    title: 'Bubbles in vivo',
    authors: ['Adams A', 'Brown B'],
    journal: 'Test Journal',
    year: 2020,
    doi: '10.1000/test',
    pmcid: 'PMC1',
    licence: 'CC BY 4.0',
  });
});

it.each([
  [{ doi: '10.1000/a&b#c' }, 'DOI:"10.1000/a&b#c"'],
  [{ pmcid: 'PMC1' }, 'PMCID:PMC1'],
])('resolves %j with the query %s', async (entry, expectedQuery) => {
  const { requestUrls } = await fetchPaper({ entry });
  expect(requestUrls[0].searchParams.get('query')).toBe(expectedQuery);
});

it('compares DOIs without regard to case', async () => {
  expect((await fetchPaper({ entry: { doi: '10.1000/TEST' } })).kind).toBe('accepted');
});

it.each([
  [{ license: 'cc by-nc-nd' }, 'license="cc by-nc-nd"'],
  [{ license: undefined }, 'license=""'],
  [{ isOpenAccess: 'N' }, 'isOpenAccess=N'],
  [{ inEPMC: 'N' }, 'inEPMC=N'],
  [{ doi: '10.1000/another' }, 'no record'],
  [{ pubTypeList: { pubType: ['Retracted Publication'] } }, 'retracted'],
])('skips a record with %j and gives the reason', async (recordFields, expectedReason) => {
  expect((await fetchPaper({ recordFields })).reason).toContain(expectedReason);
});

it('skips an article whose own licence is narrower than its record says', async () => {
  const metadata = '<license xlink:href="https://creativecommons.org/licenses/by-nc/4.0/"/>';
  expect((await fetchPaper({ fullText: createJats({ metadata }) })).reason).toContain('by-nc');
});

it('skips an article whose full text returns 404', async () => {
  expect((await fetchPaper({ errorStatuses: [404] })).reason).toContain('status=404');
});

it('retries after a temporary server error', async () => {
  expect((await fetchPaper({ errorStatuses: [500, 429] })).kind).toBe('accepted');
});

it('skips an article after three responses with status 500', async () => {
  expect((await fetchPaper({ errorStatuses: [500, 500, 500] })).reason).toContain('status=500');
});

it('stops the build when the service is unavailable', async () => {
  await expect(fetchPaper({ errorStatuses: [503, 503, 503] })).rejects.toThrow('status=503');
});
