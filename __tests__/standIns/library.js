import { readFileSync } from 'node:fs';
import { fromRoot } from '../../scripts/lib/paths.js';
import { LIBRARY_HOSTS } from '../../src/data/hosts.js';
import { sendJson, startStandIn } from '../support/standIn.js';

/** A drawing of a house, made for these tests. */
export const PHOTOGRAPH = readFileSync(fromRoot('__tests__/standIns/photograph.jpg'));
export const RIGHTS = 'No known restrictions on images made by the U.S. Government.';
export const CAPTIONS = [
  'Historic American Buildings Survey, Photographer March 23, 1934 FRONT VIEW',
  'VIEW FROM THE SOUTHEAST',
  'DETAIL OF THE ENTRANCE',
];

const IMAGES = 'tile.loc.gov/storage-services/service/pnp';
const JSON_TYPE = { 'content-type': 'application/json' };
const sendPage = (response, status, headers) =>
  response.writeHead(status, { 'content-type': 'text/html', ...headers }).end('<html>Sorry</html>');

/** The ways in which the Library is reported to fail. */
const FAILURES = {
  tooMany: (response) => sendPage(response, 429),
  challenge: (response) => sendPage(response, 403, { 'cf-mitigated': 'challenge' }),
  captcha: (response) => sendPage(response, 200),
  unavailable: (response) => sendPage(response, 503),
  notFound: (response) => sendPage(response, 404),
  silent: () => {},
  wrongShape: (response) => sendJson(response, { status: 'moved' }),
  // The connection drops, or it ends cleanly in the middle of the body.
  dropped: (response) =>
    response.writeHead(200, JSON_TYPE).write('{"res', () => response.destroy()),
  cutOff: (response, { host }) =>
    response.writeHead(200).end(host === 'tile.loc.gov' ? PHOTOGRAPH.subarray(0, 900) : '{"res'),
};

/** A survey that agrees with a place (its whole record) in name, town and position. */
export const surveyOf = (place, id = `zz${place.refNumber}`) => ({
  id,
  title: [place.name, place.address, place.city, `${place.county} County`, place.stateCode]
    .filter(Boolean)
    .join(', '),
  latlong: place.lat === null ? undefined : [place.lat, place.lon],
});

function toHit(folder, { id, title, latlong, notes, location, captions = CAPTIONS, ...fields }) {
  const stem = `//${IMAGES}/${folder}/${id}`;
  return {
    id: `http://www.loc.gov/item/${id}/`,
    url: `https://www.loc.gov/item/${id}/`,
    title,
    date: '1933-01-01',
    location,
    description: [captions.length ? `Photo(s): ${captions.length}` : 'Measured Drawing(s): 2'],
    image_url: [
      `${stem}_150px.jpg#h=113&w=150`,
      `${stem}t.gif#h=113&w=150`,
      `${stem}r.jpg#h=480&w=640`,
      `${stem}v.jpg#h=768&w=1024`,
    ],
    access_restricted: false,
    item: { rights_advisory: RIGHTS, latlong, notes },
    ...fields,
  };
}

function toItem({ id, title = 'A surveyed building, Town, County, ST', captions = CAPTIONS }) {
  const variantsIn = (folder) => (caption, index) => {
    const stem = `https://${IMAGES}/habshaer/${id}/${folder}/${index + 1}p`;
    return [
      { mimetype: 'image/tiff', url: `${stem}u.tif`, width: 0, height: 0 },
      { mimetype: 'image/jpg', url: `${stem}_150px.jpg`, width: 150, height: 113 },
      { mimetype: 'image/jpeg', url: `${stem}r.jpg`, width: 640, height: 480 },
      { mimetype: 'image/jpeg', url: `${stem}v.jpg`, width: 1024, height: 768 },
      {
        mimetype: 'application/json',
        use: 'caption',
        title: `${index + 1}. ${caption} - ${title}`,
        aka: `http://www.loc.gov/resource/hhh.${id}.${folder}/?sp=${index + 1}`,
      },
    ];
  };
  return {
    item: { title, date: 'compiled after 1933', rights_advisory: [RIGHTS] },
    resources: [
      { caption: `Drawings from Survey HABS ${id}`, files: ['PLAN'].map(variantsIn('sheet')) },
      { caption: `Photos from Survey HABS ${id}`, files: captions.map(variantsIn('photos')) },
    ],
  };
}

/**
 * The Library of Congress. Like the real one, its search is fuzzy: it offers all of `surveys`, or
 * of `pictures`, whatever is asked. Each is `{ id, title, latlong?, notes?, captions? }`. Any other
 * survey id has three photos, as the ones that a real register has matched must.
 * `fail(name, part?)` makes it fail in one of the ways above, at the addresses that hold `part`,
 * until `recover()`.
 */
export async function startLibrary({ surveys = [], pictures = [], image = PHOTOGRAPH } = {}) {
  let failure = null;
  const standIn = await startStandIn(LIBRARY_HOSTS, ({ url }, response) => {
    if (failure && url.href.includes(failure.part ?? '')) {
      return FAILURES[failure.name](response, url);
    }
    if (url.host === 'tile.loc.gov') {
      return response.writeHead(200, { 'content-type': 'image/jpeg' }).end(image);
    }
    if (url.searchParams.get('fo') !== 'json') return sendPage(response, 200);

    const [, route, id] = url.pathname.split('/');
    if (route === 'item') {
      return sendJson(response, toItem(surveys.find((survey) => survey.id === id) ?? { id }));
    }
    const results =
      route === 'photos'
        ? pictures.map((picture) => toHit('det', picture))
        : surveys.map((survey) => toHit('habshaer', survey));
    return sendJson(response, { results });
  });

  return {
    ...standIn,
    catalogRequests: () => standIn.requests.filter(({ url }) => url.host === 'www.loc.gov'),
    fail: (name, part) => void (failure = { name, part }),
    recover: () => void (failure = null),
  };
}
