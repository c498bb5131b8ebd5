const LONGEST_PASTE = 2000;

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const DECIMAL = String.raw`[-+]?\d{1,3}\.\d+`;
const SIGNED_PAIR = new RegExp(`^\\(?(${DECIMAL})°?\\s*[,;\\s]\\s*(${DECIMAL})°?\\)?$`);
const GEO_LINK = new RegExp(
  `^geo:(?:0,0\\?q=|(?!0,0\\?))([-+]?${NUMBER}),\\s*([-+]?${NUMBER})`,
  'i',
);
const MAP_LINK = new RegExp(
  `^https?://.*?(?:@|[?&](?:q|ll|query)=)(${DECIMAL})(?:,|%2C)(${DECIMAL})`,
  'i',
);
// Degrees, perhaps with minutes and seconds, and a hemisphere: 40°41′21″N.
const ANGLE = String.raw`(${NUMBER})\s*[°º]?\s*(?:(${NUMBER})\s*['′’]\s*)?(?:(${NUMBER})\s*(?:["″”]|'')\s*)?`;
const LETTERED_PAIR = new RegExp(`^${ANGLE}([NS])[,;\\s]*${ANGLE}([EW])$`, 'i');

const GALLERY_LINK = /npgallery\.nps\.gov\/\S*?(?<![\da-f-])(\d{8,9})(?![\da-f-])/i;
const REFERENCE_NUMBER = /^(?:(?:nrhp|nris|ref|reference|no|number)\b|[\s#.:])*(\d{6,9})$/i;

const toDegrees = ([degrees, minutes = 0, seconds = 0, hemisphere]) =>
  (Number(degrees) + minutes / 60 + seconds / 3600) * (/[sw]/i.test(hemisphere) ? -1 : 1);

function pairIn(text) {
  const signed = SIGNED_PAIR.exec(text) ?? GEO_LINK.exec(text) ?? MAP_LINK.exec(text);
  if (signed) return [Number(signed[1]), Number(signed[2])];
  const lettered = LETTERED_PAIR.exec(text);
  return lettered ? [toDegrees(lettered.slice(1, 5)), toDegrees(lettered.slice(5))] : [];
}

/** `{ lat, lon }` of pasted coordinates, a `geo:` link or a map's link; else null. */
export function pastedPosition(text) {
  if (text.length > LONGEST_PASTE) return null;
  const [lat, lon] = pairIn(text.trim().replaceAll('−', '-'));
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/** The figures of a reference number, typed or in a pasted NPGallery link; else null. */
export function pastedReference(text) {
  if (text.length > LONGEST_PASTE) return null;
  return (REFERENCE_NUMBER.exec(text.trim()) ?? GALLERY_LINK.exec(text))?.[1] ?? null;
}
