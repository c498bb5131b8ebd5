import { sendJson, startStandIn } from '../support/standIn.js';

const HOSTS = ['www.nps.gov', 'mapservices.nps.gov', 'raw.githubusercontent.com'];
const UPLOADS = '/subjects/nationalregister/upload';
const SHEET_PATH = `${UPLOADS}/national-register-listed_20260522.xlsx`;
const INDEX_PAGE = `
  <a href="${UPLOADS}/national-register-removed_20260522.xlsx">Removed</a>
  <a href="${UPLOADS}/national_register_listed_20200108.xlsx">Listed, an older edition</a>
  <a href="${SHEET_PATH}">Listed</a>`;

/**
 * The Park Service's downloads page and map service, and the Library's survey locations.
 * `interfere(url, response)` may answer a request in their place, by returning a true value.
 */
export function startParkService({ workbook, layers, maxRecordCount = 2000, interfere }) {
  function answerQuery({ pathname, searchParams }) {
    const features = layers[pathname.split('/').at(-2)].map((feature, index) => ({
      ...feature,
      properties: { OBJECTID: index + 1, ...feature.properties },
    }));
    if (searchParams.has('returnCountOnly')) return { count: features.length };
    const start = Number(searchParams.get('resultOffset'));
    const end = start + Math.min(maxRecordCount, searchParams.get('resultRecordCount'));
    return { features: features.slice(start, end), exceededTransferLimit: end < features.length };
  }

  return startStandIn(HOSTS, ({ url }, response) => {
    if (interfere?.(url, response)) return undefined;
    if (url.pathname.endsWith('/data-downloads.htm')) return response.end(INDEX_PAGE);
    if (url.pathname === SHEET_PATH) return response.end(workbook);
    if (url.pathname.endsWith('/query')) return sendJson(response, answerQuery(url));
    if (url.pathname.endsWith('/complete_geocoding_results.json')) return sendJson(response, {});
    return response.writeHead(404).end();
  });
}
