import { get } from 'node:http';
import { startStandIn } from '../support/standIn.js';

const HOST = 'npgallery.nps.gov';

/** The labels and values are those reported of the real page. The markup is invented. */
export function recordPage(refNumber, fields = {}) {
  const all = {
    'National Register Information System ID': [refNumber],
    ...fields,
    'Resource Format': ['pdf'],
  };
  const rows = Object.entries(all).map(
    ([label, values]) => `<dt>${label}:</dt>\n<dd>${values.join('<br>')}</dd>`,
  );
  return `<!DOCTYPE html><html><head><title>NPGallery</title></head><body><dl>${rows.join('')}</dl></body></html>`;
}

/**
 * NPGallery's record pages, in front of the `archives` stand-in, which answers for its files.
 * `pages` has a page, or a status, by reference number; any other number gets a page with no record.
 */
export async function startRecordPages(archives, pages) {
  const standIn = await startStandIn([HOST], ({ url }, response) => {
    const [, refNumber] = url.pathname.match(/^\/AssetDetail\/NRIS\/(\d+)$/) ?? [];
    if (!refNumber) {
      return get(`${archives.origin}/${HOST}${url.pathname}`, (reply) =>
        reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
      );
    }
    const page = standIn.pages[refNumber] ?? '<html><title>NPGallery</title>No asset</html>';
    return typeof page === 'number' ? response.writeHead(page).end() : response.end(page);
  });
  return Object.assign(standIn, { pages });
}
