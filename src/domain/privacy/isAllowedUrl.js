import { ARCHIVE_BUCKET, ARCHIVE_HOSTS, LIBRARY_HOSTS, PROVIDER_HOSTS } from '../../data/hosts.js';

const ALLOWED_PREFIXES = [...Object.values(PROVIDER_HOSTS), ...LIBRARY_HOSTS, ...ARCHIVE_HOSTS]
  .map((host) => `https://${host}/`)
  .concat(ARCHIVE_BUCKET);

export function isAllowedUrl(url) {
  if (!URL.canParse(url)) return false;
  const { href } = new URL(url);
  return ALLOWED_PREFIXES.some((prefix) => href.startsWith(prefix));
}
