import { fetch as realFetch } from 'undici';

const connected = [];

/** The tests' only transport: real HTTP to a connected stand-in, and no route anywhere else. */
export async function fetchFromStandIns(url, init) {
  const { host, pathname, search } = new URL(url);
  const standIn = connected.findLast(({ hosts }) => hosts.includes(host));
  if (!standIn) throw new TypeError(`No stand-in answers for ${host}.`);
  return realFetch(`${standIn.origin}/${host}${pathname}${search}`, init);
}

/** `await connect(startSomeStandIn())` routes the app to it, and closes it after the test. */
export async function connect(starting) {
  const standIn = await starting;
  connected.push(standIn);
  return standIn;
}

export const closeStandIns = () => Promise.all(connected.splice(0).map(({ close }) => close()));
