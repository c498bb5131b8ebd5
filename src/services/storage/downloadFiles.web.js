const CACHE_NAMES = { viewed: 'downloads', kept: 'kept' };

const open = (shelf) => caches.open(CACHE_NAMES[shelf]);
const addressOf = (name) => `/downloads/${name}`;
const find = async (shelf, name) => (await open(shelf)).match(addressOf(name));
const sizeOf = ({ headers }) => Number(headers.get('content-length'));

export const hasFile = async (shelf, name) => Boolean(await find(shelf, name));
export const fileBytes = async (shelf, name) => sizeOf(await find(shelf, name));
export const deleteFile = async (shelf, name) => (await open(shelf)).delete(addressOf(name));

export const readFile = async (shelf, name) =>
  new Uint8Array(await (await find(shelf, name)).arrayBuffer());

export const fileUri = async (shelf, name) =>
  URL.createObjectURL(await (await find(shelf, name)).blob());

export async function writeFile(shelf, name, bytes) {
  const headers = { 'content-length': String(bytes.length) };
  await (await open(shelf)).put(addressOf(name), new Response(bytes, { headers }));
}

export async function shelfBytes(shelf) {
  const responses = await (await open(shelf)).matchAll();
  return responses.reduce((sum, response) => sum + sizeOf(response), 0);
}

export async function emptyShelf(shelf) {
  await caches.delete(CACHE_NAMES[shelf]);
}
