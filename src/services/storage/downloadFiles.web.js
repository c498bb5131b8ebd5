const CACHE_NAME = 'downloads';

const openCache = () => caches.open(CACHE_NAME);
const addressOf = (name) => `/downloads/${name}`;
const findBlob = async (name) => (await (await openCache()).match(addressOf(name)))?.blob();

export const hasFile = async (name) => Boolean(await (await openCache()).match(addressOf(name)));

export async function readFile(name) {
  const blob = await findBlob(name);
  return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
}

export async function fileUri(name) {
  const blob = await findBlob(name);
  return blob ? URL.createObjectURL(blob) : null;
}

export async function writeFile(name, bytes) {
  const headers = { 'content-length': String(bytes.length) };
  await (await openCache()).put(addressOf(name), new Response(bytes, { headers }));
}

export async function totalFileBytes() {
  const responses = await (await openCache()).matchAll();
  return responses.reduce((sum, { headers }) => sum + Number(headers.get('content-length')), 0);
}

export async function deleteAllFiles() {
  await caches.delete(CACHE_NAME);
}
