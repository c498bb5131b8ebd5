import { readFileSync } from 'node:fs';
import { hasSharedData, sharedPath } from '../../scripts/lib/paths.js';
import { ARCHIVE_HOSTS } from '../../src/data/hosts.js';
import { sendJson, startStandIn } from '../support/standIn.js';
import { makePdf } from './makePdf.js';

export const REAL_NOMINATIONS = {
  85002934: '85002934.pdf',
  95000531: '95000531.pdf',
  78000246: '78000246-amendment.pdf',
};

export const readRealPdf = (name) => readFileSync(sharedPath('samples/nominations', name));

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const WEB_PAGE = '<!DOCTYPE html>\n<html><head><title>Please wait</title></head></html>';
const PDF = 'application/pdf';

function send(response, type, body, status = 200) {
  response.writeHead(status, { 'content-type': type, 'content-length': body.length }).end(body);
}

const sendHalf = (response, body, then) =>
  response
    .writeHead(200, { 'content-length': body.length })
    .write(body.subarray(0, body.length >> 1), then);

/** The ways in which a route can fail. Each is given the body that it should have sent. */
const FAILURES = {
  silent: () => {},
  stalled: (response, body) => sendHalf(response, body),
  cutOff: (response, body) => sendHalf(response, body, () => response.socket.end()),
  dropped: (response) => response.socket.destroy(),
  webPage: (response) => send(response, 'text/html', WEB_PAGE),
  webPageAsPdf: (response) => send(response, PDF, WEB_PAGE),
  forbidden: (response) => send(response, 'text/html', WEB_PAGE, 403),
  badGateway: (response) => send(response, 'text/html', WEB_PAGE, 502),
  unavailable: (response) => send(response, 'text/html', WEB_PAGE, 503),
  corrupt: (response, body) => send(response, PDF, body.subarray(0, 200)),
  unknownNumber: (response) =>
    send(response, 'image/png', Buffer.concat([Buffer.from(PNG_SIGNATURE)], 1600)),
  emptyList: (response) => sendJson(response, { page: 1, limit: 1, total: 1, digitalObjects: [] }),
  anotherRecord: (response) =>
    send(
      response,
      'application/json',
      searchReply(1, { refNumber: '1', text: 'Elsewhere. '.repeat(30) }),
    ),
  enormous: (response) => response.writeHead(200, { 'content-length': 5e8 }).write('%PDF-'),
  undeclaredLength: (response, body) => response.writeHead(200).end(body),
};

const toPdf = async (file) => Buffer.from(Array.isArray(file) ? await makePdf(file) : file);

function npGalleryFile(files, refNumber) {
  if (files[refNumber]) return toPdf(files[refNumber]);
  if (!hasSharedData) return toPdf(['This record has not yet been digitized.']);
  const realName = refNumber in files ? undefined : REAL_NOMINATIONS[refNumber];
  return readRealPdf(realName ?? 'not-yet-digitized.pdf');
}

const toJson = (value) => Buffer.from(JSON.stringify(value));

function searchReply(naId, entry) {
  const file = entry && {
    objectId: `${naId}1`,
    objectType: 'Portable Document File (PDF)',
    objectFilename: `${entry.refNumber}.pdf`,
    objectUrl:
      entry.objectUrl ??
      `https://s3.amazonaws.com/NARAprodstorage/lz/electronic-records/rg-079/${entry.refNumber}.pdf`,
    extractedText: entry.text,
  };
  const record = { naId, title: 'A nomination', ...(entry && { digitalObjects: [file] }) };
  return toJson({ body: { hits: { hits: [{ _source: { record } }] } } });
}

function textReply(naId, { contributedText } = {}) {
  const file = { objectId: `${naId}1`, otherExtractedText: { contribution: contributedText } };
  return toJson({ naId, page: 1, limit: 1, total: 1, digitalObjects: [file] });
}

/** Which route an address belongs to, and the body that it gives when all is well. */
async function answer({ host, pathname, searchParams }, { files, landmarkFiles, catalog }) {
  const number = pathname.match(/(\d+)\D*$/)?.[1];
  if (pathname.includes('/NHLS/')) {
    const file = landmarkFiles[number];
    return { route: 'landmark', type: PDF, body: file && (await toPdf(file)) };
  }
  if (host === 'npgallery.nps.gov') {
    const route = pathname.startsWith('/pdfhost/') ? 'pdfHost' : 'getAsset';
    return { route, type: PDF, body: await npGalleryFile(files, number) };
  }
  const type = 'application/json';
  if (pathname === '/proxy/records/search') {
    const naId = searchParams.get('naId');
    return { route: 'search', type, body: searchReply(naId, catalog[naId]) };
  }
  if (pathname.startsWith('/proxy/extractedText/')) {
    return { route: 'extractedText', type, body: textReply(number, catalog[number]) };
  }
  const file = Object.values(catalog).find(({ refNumber }) => refNumber === number)?.file;
  return { route: 'archivesFile', type: PDF, body: file && (await toPdf(file)) };
}

/**
 * NPGallery and the National Archives. A file is a PDF's bytes, or a list of page texts.
 *
 * - `files`: `{ [refNumber]: file }` at NPGallery. Any other number gets its real PDF where
 *   ../shared has one, or else the "not yet digitized" placeholder, as `null` always does.
 * - `landmarkFiles`: the same, at the landmarks' address. Any other number is not found.
 * - `catalog`: `{ [naId]: { refNumber, text?, contributedText?, file?, objectUrl? } }`.
 * - `failures`: `{ [route]: name in FAILURES }`, for `all` or for `getAsset`, `pdfHost`, `landmark`,
 *   `search`, `extractedText` or `archivesFile`. Assign `standIn.failures` to change them part-way.
 *
 * After `holdBack(refNumber)`, that place's requests get no answer.
 */
export async function startArchives({
  files = {},
  landmarkFiles = {},
  catalog = {},
  failures = {},
} = {}) {
  let heldBack = null;
  const standIn = await startStandIn(
    [...ARCHIVE_HOSTS, 's3.amazonaws.com'],
    async ({ url }, response) => {
      if (heldBack && url.href.includes(heldBack)) return undefined;
      const { route, type, body } = await answer(url, { files, landmarkFiles, catalog });
      const failure = standIn.failures[route] ?? standIn.failures.all;
      if (!body) return send(response, 'application/xml', '<Error>NoSuchKey</Error>', 404);
      return failure ? FAILURES[failure](response, body) : send(response, type, body);
    },
  );
  return Object.assign(standIn, { failures, holdBack: (refNumber) => void (heldBack = refNumber) });
}
