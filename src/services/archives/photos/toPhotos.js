import { LIBRARY_HOSTS } from '../../../data/hosts.js';
import { itemPageUrl } from '../../../domain/photos/libraryLinks.js';

// Long sides in pixels. The Library's own 150-pixel thumbnails are a blur on a phone.
const SMALLEST_THUMBNAIL = 300;
const LARGEST_PHOTO = 2000;

const NO_RIGHTS_NOTE = 'Rights vary by item. See the source page.';
const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*\\.?';
const DATE_TAKEN = new RegExp(
  `Photographer[,.]? ((?:${MONTH},? (?:\\d{1,2}(?:st|nd|rd|th)?, ?)?)?(?:18|19|20)\\d\\d)\\b`,
  'i',
);

/** An address from the catalog as https with no fragment, or null where it leaves the Library. */
function libraryUrl(address = '') {
  const url = address.replace(/^(https?:)?\/\//, 'https://').replace(/#.*/, '');
  return LIBRARY_HOSTS.some((host) => url.startsWith(`https://${host}/`)) ? url : null;
}

function chooseSizes(variants) {
  const jpegs = variants
    .map(({ url, width, height }) => ({ url: libraryUrl(url), side: Math.max(width, height) }))
    .filter(({ url, side }) => /\.jpe?g$/i.test(url) && side <= LARGEST_PHOTO)
    .sort((a, b) => a.side - b.side);
  const full = jpegs.at(-1);
  const thumb = jpegs.find(({ side }) => side >= SMALLEST_THUMBNAIL) ?? full;
  return full && { thumbUrl: thumb.url, fullUrl: full.url };
}

const rightsNoteOf = ({ rights_advisory }) => rights_advisory.join(' ') || NO_RIGHTS_NOTE;

// A survey's own date is when it was compiled, and a copy's is when it was copied.
const dateTaken = (caption) =>
  /cop(y|ied)/i.test(caption) ? null : (caption.match(DATE_TAKEN)?.[1] ?? null);

/** A caption without its number in the survey, and with the survey's name but not its address. */
function shorten(caption, surveyTitle) {
  const subject = surveyTitle.split(', ').slice(0, -3).join(', ') || surveyTitle;
  return caption.replace(/^\d+\. /, '').replace(surveyTitle, () => subject);
}

export function photosOfSurvey({ id, item, resources }, place) {
  return resources
    .filter(({ caption }) => caption.startsWith('Photos from Survey'))
    .flatMap(({ files }) => files)
    .flatMap((variants, index) => {
      const sizes = chooseSizes(variants);
      if (!sizes) return [];
      const { title = item.title, aka = [] } = variants.find(({ use }) => use === 'caption') ?? {};
      return {
        id: `${id}-${index + 1}`,
        placeId: place.refNumber,
        title: shorten(title, item.title),
        date: dateTaken(title),
        ...sizes,
        sourcePageUrl: libraryUrl(aka[0]) ?? itemPageUrl(id),
        rightsNote: rightsNoteOf(item),
      };
    });
}

/** The Photo of a search hit, or undefined where it has no JPEG. */
export function photoOfHit({ id, title, date, image_url, item }, place) {
  const pixels = (url, side) => Number(url.match(`[#&]${side}=(\\d+)`)?.[1] ?? 0);
  const sizes = chooseSizes(
    image_url.map((url) => ({ url, width: pixels(url, 'w'), height: pixels(url, 'h') })),
  );
  return (
    sizes && {
      id,
      placeId: place.refNumber,
      title,
      // `date` gives January 1 of the earliest year for "between 1900 and 1915".
      date: item.created_published[0]?.replace(/[[\]]|\.$/g, '') ?? date?.slice(0, 4) ?? null,
      ...sizes,
      sourcePageUrl: itemPageUrl(id),
      rightsNote: rightsNoteOf(item),
    }
  );
}
