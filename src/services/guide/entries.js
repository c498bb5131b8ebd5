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

const NAME_WORD = String.raw`[A-Z][A-Za-z.,'’-]*`;
// "Historic Name: Ward Mill" opens an inventory form; "12) Ward Mill" is an item in a list.
const HEADING = new RegExp(
  String.raw`^[ \d.]*(?:Historic Name|HISTORIC NAME|Name of Property): *(\S.*)` +
    String.raw`|^ *\d{1,3}[).,] +((?:${NAME_WORD} +){1,5}(?:${nouns.join('|')}))\b`,
  'gm',
);

/** The words that tell one property from another: "Ezra B. Ward House" gives ezra and ward. */
export const distinctiveWords = (name) =>
  foldText(name)
    .split(' ')
    .filter((word) => word.length > 2 && !COMMON_WORDS.has(word));

/** One name may be the other's short form, but two relatives' houses are not the same place. */
function isNameOf(place, name) {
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
const isGroupFile = (pages, place) =>
  place.layer !== 'district' &&
  pages.some(({ text }) => GROUP_MARKS.some((mark) => text.includes(mark)));

/**
 * Pages as runs of text, `{ page, text, neighbour }`. In a file that covers a group of properties,
 * `neighbour` names the other property whose entry the run belongs to.
 */
export function entriesOf(pages, place) {
  if (!isGroupFile(pages, place)) return pages.map(({ number, text }) => ({ page: number, text }));

  const entries = [];
  let unfinishedForm;
  for (const { number: page, text } of pages) {
    if (unfinishedForm && mentions(place)(text.toLowerCase())) unfinishedForm = undefined;
    let neighbour = unfinishedForm;
    let start = 0;
    for (const { index, 1: formName, 2: listedName } of text.matchAll(HEADING)) {
      entries.push({ page, text: text.slice(start, index), neighbour });
      const name = (formName ?? listedName).trim();
      neighbour = isNameOf(place, name) ? undefined : name;
      unfinishedForm = formName && neighbour;
      start = index;
    }
    entries.push({ page, text: text.slice(start), neighbour });
  }
  return entries;
}
