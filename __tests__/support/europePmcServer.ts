// A loopback stand-in for the two Europe PMC endpoints that the pack builder uses.
import { once } from 'node:events';
import { createServer } from 'node:http';

export const OPEN_RECORD = {
  pmcid: 'PMC1',
  doi: '10.1000/test',
  title: 'Bubbles <i>in vivo</i>.',
  authorString: 'Adams A, Brown B.',
  pubYear: '2020',
  journalInfo: { journal: { title: 'Test Journal' } },
  license: 'cc by',
  isOpenAccess: 'Y',
  inEPMC: 'Y',
};

/** Every search returns `records`. Full-text requests get each of `errorStatuses`, then `fullText`. */
export async function runWithEuropePmcServer(
  { records, fullText = '', errorStatuses = [] },
  operation,
) {
  const remainingStatuses = [...errorStatuses];
  const requestUrls = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    requestUrls.push(url);
    if (url.pathname === '/search')
      response.end(JSON.stringify({ resultList: { result: records } }));
    else response.writeHead(remainingStatuses.shift() ?? 200).end(fullText);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    return await operation({ baseUrl: `http://127.0.0.1:${server.address().port}`, requestUrls });
  } finally {
    server.closeAllConnections();
    server.close();
  }
}
