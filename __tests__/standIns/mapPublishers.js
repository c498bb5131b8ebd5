import { highway, KANSAS, street, water, zipShapefile } from '../ground/shapefiles.js';
import { startStandIn } from '../support/standIn.js';

const HOSTS = ['www2.census.gov', 'naciscdn.org'];
const TIGER = '/geo/tiger/TIGER2025';
// The second is one of Connecticut's planning regions, which older lists of counties lack.
export const COUNTIES = ['20169', '09110'];

const ROAD = [
  [-97.61, 38.8],
  [-97.59, 38.8],
];
const FILES = {
  '/geo/tiger/GENZ2024/shp/cb_2024_us_state_500k.zip': [KANSAS],
  '/naturalearth/10m/cultural/ne_10m_roads_north_america.zip': [highway({}, ROAD)],
  ...Object.fromEntries(
    COUNTIES.flatMap((code) => [
      [`${TIGER}/ROADS/tl_2025_${code}_roads.zip`, [street('Iron Ave', ROAD)]],
      [`${TIGER}/AREAWATER/tl_2025_${code}_areawater.zip`, [water(null, [-97, 38, -96.9, 38.1])]],
    ]),
  ),
};

const indexOf = (folder) =>
  Object.keys(FILES)
    .filter((path) => path.startsWith(folder))
    .map((path) => path.slice(folder.length))
    .map((name) => `<a href="${name}">${name}</a>`)
    .join('\n');

/**
 * The Census Bureau's and Natural Earth's file servers, with a few invented features.
 * `interfere(url, response)` may answer a request in their place, by returning a true value.
 */
export const startMapPublishers = ({ interfere } = {}) =>
  startStandIn(HOSTS, ({ url }, response) => {
    if (interfere?.(url, response)) return undefined;
    if (url.pathname.endsWith('/')) return response.end(indexOf(url.pathname));
    const features = FILES[url.pathname];
    return features ? response.end(zipShapefile(features)) : response.writeHead(404).end();
  });
