import { foldText } from '../../utils/fold.js';

const GROUP_MARKS = [
  'Multiple Resource',
  'MULTIPLE RESOURCE',
  'Multiple Property Cover',
  'Multiple Property Submission',
  'Thematic',
  'THEMATIC',
  ' MRA',
  ' MPS',
];
const PROPERTY_NOUNS =
  'House Home Residence Mansion Apartments Manor Towers Hall Building Block Hotel Store Bank ' +
  'Church School Library Theater Theatre Station Depot Mill Factory Bridge Farm Barn';
const nouns = PROPERTY_NOUNS.split(' ');
const COMMON_WORDS = new Set(
  foldText(`${PROPERTY_NOUNS} the and of historic district site carriage main old`).split(' '),
);

const NAME = String.raw`((?:[A-Z][A-Za-z.,'’-]* +){1,5}(?:${nouns.join('|')}))\b`;
const HEADING = new RegExp(
  [
    // An inventory form, which can run on for pages: "Historic Name: Ward Mill".
    String.raw`^[ \d.]*(?:Historic Name|HISTORIC NAME): *(\S.*)`,
    // An item in a list, which runs to the next: "12) Ward Mill".
    String.raw`^\d{1,3}[).,] +${NAME}`,
    // A name over a street address, which is one paragraph.
    String.raw`^${NAME}.{0,20}\n(?:.{1,40}\n)?\d+ [A-Z].*(?:\n.+)*`,
  ].join('|'),
  'gm',
);

/** The words that tell one property from another: "Ezra B. Ward House" gives ezra and ward. */
export const distinctiveWords = (name) =>
  foldText(name)
    .split(' ')
    .filter((word) => word.length > 2 && !COMMON_WORDS.has(word));

/** One name may be the other's short form, but two relatives' houses are not the same place. */
export function isNameOf(place, name) {
  const words = distinctiveWords(name);
  const within = (some, all) => some.every((word) => all.includes(word));
  return [place.name, ...(place.otherNames?.split(';') ?? [])]
    .map(distinctiveWords)
    .some((own) => within(words, own) || (own.length > 0 && within(own, words)));
}

/** A test of whether some lower-case text names the place. */
export function mentions(place) {
  const words = distinctiveWords(place.name);
  return (text) => words.length > 0 && words.every((word) => text.includes(word));
}

// The entries in a district's inventory are parts of the district, not neighbours.
export const isGroupFile = (pages, place) =>
  place.layer !== 'district' &&
  pages.some(({ text }) => GROUP_MARKS.some((mark) => text.includes(mark)));

function splitAtHeadings(pages, place) {
  const namesPlace = mentions(place);
  const entries = [];
  let hasOwnEntry = false;
  let formOwner;
  for (const { number: page, text } of pages) {
    if (formOwner && namesPlace(text.toLowerCase())) formOwner = undefined;
    let neighbour = formOwner;
    let isInForm = false;
    let offset = 0;
    const endEntry = (end, owner) => {
      entries.push({ page, offset, text: text.slice(offset, end), neighbour: owner });
      offset = end;
    };

    for (const { index, 0: heading, 1: form, 2: item, 3: addressee } of text.matchAll(HEADING)) {
      // A form's own numbered items name such things as the bank that owns the place.
      if (isInForm && !form) continue;
      const name = (form ?? item ?? addressee).trim();
      const owner = isNameOf(place, name) ? undefined : name;
      hasOwnEntry ||= !owner;
      endEntry(index, neighbour);
      if (addressee) endEntry(index + heading.length, owner);
      else neighbour = owner;
      if (form) [isInForm, formOwner] = [true, owner];
    }
    endEntry(text.length, neighbour);
  }
  // With its own heading misread, the place itself would be taken for a neighbour.
  return hasOwnEntry ? entries : null;
}

/**
 * Pages as runs of text, `{ page, offset, text, neighbour }`. In a file that covers a group of
 * properties, `neighbour` names the other property whose entry the run belongs to.
 */
export const entriesOf = (pages, place) =>
  (isGroupFile(pages, place) && splitAtHeadings(pages, place)) ||
  pages.map(({ number, text }) => ({ page: number, offset: 0, text }));
