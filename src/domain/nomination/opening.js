import { foldText } from '../../utils/fold.js';
import { distinctiveWords, entriesOf, isGroupFile, isNameOf } from '../guide/entries.js';
import { firstSentence } from '../place/firstSentence.js';
import { cleanSentences } from './cleanSentences.js';
import { paragraphsOf } from './paragraphs.js';

const OPENING_LENGTH = { shortest: 50, enough: 160, longest: 600 };
const HEADING_LENGTH = 100;
// More of the form than this between a mark and the prose, and the two may be unrelated.
const LONGEST_LEAD = { heading: 100, summary: 400, sheet: 400, fields: 400 };
const SENT_ELSEWHERE = /see (?:continuation|attached)|on one or more/i;
// Newer forms justify their dates and criteria before they come to the summary.
const MOST_PARAGRAPHS_BEFORE_SUMMARY = 4;

const MAKES_A_CASE =
  /significan|eligible|criteri|importan|outstanding|finest|oldest|earliest|examples? of|associat/i;
const STATES_SIGNIFICANCE =
  /\b(?:is|are) (?:\w+ (?:and )?){0,3}(?:significant|eligible|nominated)\b|\bsignificance (?:of|as|lies|from)|\b(?:under|meets) (?:National Register )?Criteri/i;
const ABOUT_A_GROUP =
  /multiple resource|thematic (?:group|resource|nomination)|(?:properties|buildings|resources|structures) (?:included |nominated )?in this (?:nomination|submission)/i;
const ABOUT_PAPERWORK =
  /^(?:the purpose of )?this (?:amendment|additional documentation)|hereby|^(?:dear|we are|we have|i am) |enclosed (?:is|are|please)|^(?:the )?period of significance/i;
const GOES_ON = /^(?:He|She|They|His|Her|Their|However|Later|Also|Finally)\b/;
const SUBJECT = /(?:^|, )[Tt]he ((?:[A-Z][\w.'’-]* ){2,6})(?:is|was|are|stands)\b/;

/** By half of its name at least, since a writer drops first names and a scanner spoils words. */
function names(place, text) {
  const words = new Set(foldText(text).split(' '));
  return [place.name, ...(place.otherNames?.split(';') ?? [])].map(distinctiveWords).some((own) => {
    const found = own.filter((word) => words.has(word) || words.has(`${word}s`));
    return own.length > 0 && found.length * 2 >= own.length;
  });
}

/** In a file about several properties, a statement is the place's only if it, or its page, says so. */
function isOwn({ text, run }, place, isGroup) {
  const sentence = firstSentence(text);
  const subject = SUBJECT.exec(sentence)?.[1];
  if (subject && isNameOf(place, subject)) return true;
  if (ABOUT_A_GROUP.test(sentence.split(/ (?:is|are|was) /)[0])) return false;
  const heading = run.text.slice(0, HEADING_LENGTH);
  return !isGroup || (!subject && (names(place, sentence) || names(place, heading)));
}

/** Whether nothing but its own section could come after this paragraph's mark. */
const followsItsMark = ({ mark, lead, page }) =>
  lead.length <= LONGEST_LEAD[mark.kind] &&
  !SENT_ELSEWHERE.test(lead) &&
  (mark.kind === 'summary' || mark.page === page);

/** Under a mark of the statement: the less sure the mark, the more the words have to show. */
function opensUnderMark(paragraph, place) {
  const { mark, lead, page, text } = paragraph;
  const sentence = firstSentence(text);
  if (GOES_ON.test(sentence)) return false;
  if (followsItsMark(paragraph) && text.length >= OPENING_LENGTH.enough) return true;
  if (SENT_ELSEWHERE.test(lead)) return false;
  return MAKES_A_CASE.test(sentence) || (mark.page === page && names(place, sentence));
}

/** With no legible mark, only the words can tell, and only where a part of the form begins. */
function opensByItsWords(paragraph, place) {
  const { mark, lead, offset, text } = paragraph;
  if (!mark && !lead && offset > 0) return false;
  if (mark && mark.section !== 'significance' && followsItsMark(paragraph)) return false;
  const sentence = firstSentence(text);
  return STATES_SIGNIFICANCE.test(sentence) && names(place, sentence);
}

/** The paragraphs from the start of the place's own statement on; empty if it has none. */
function findStatement(pages, place) {
  // A district's inventory holds no neighbours, but it can share a file with other statements.
  const isGroup = isGroupFile(pages, { ...place, layer: 'individual' });
  const paragraphs = [...paragraphsOf(entriesOf(pages, place))].filter(
    ({ run, text }) => !run.neighbour && !ABOUT_PAPERWORK.test(text.slice(0, HEADING_LENGTH)),
  );
  const marked = paragraphs.filter(({ mark }) => mark?.section === 'significance');
  // Every sheet of a statement is labelled alike, so only the first can open it.
  const first = marked.find(followsItsMark);
  const mayOpen = new Set(marked.filter((one) => one === first || one.mark.kind !== 'sheet'));
  const starts = paragraphs.filter(
    (one) => (mayOpen.has(one) && opensUnderMark(one, place)) || opensByItsWords(one, place),
  );
  // Once one statement has proved to be another's, the file is about a group.
  const start = starts.find((paragraph, index) => isOwn(paragraph, place, isGroup || index > 0));
  if (!start) return [];

  const statement = paragraphs.slice(paragraphs.indexOf(start));
  const summary = statement
    .slice(0, MOST_PARAGRAPHS_BEFORE_SUMMARY + 1)
    .findIndex(
      (paragraph) => paragraph.mark?.kind === 'summary' && isOwn(paragraph, place, isGroup),
    );
  return statement.slice(Math.max(0, summary));
}

function quote([first, second]) {
  const opening = cleanSentences(first.text, OPENING_LENGTH.longest);
  const goesOn = second?.page === first.page && !second.mark && !second.lead;
  const isOneLiner = opening === first.text && opening.length < OPENING_LENGTH.enough;
  return isOneLiner && goesOn
    ? cleanSentences(`${opening} ${second.text}`, OPENING_LENGTH.longest)
    : opening;
}

/**
 * A nomination with its `opening`, and with `sections.significance` at the place's own statement,
 * which in a file about several properties need not be the first.
 */
export function withOpening(nomination, place) {
  const { pages, sections, hasPageNumbers = true } = nomination;
  const statement = findStatement(pages, place);
  if (statement.length === 0) return { ...nomination, opening: null };

  const [{ page, offset, mark }] = statement;
  const text = quote(statement);
  const start = mark?.section === 'significance' && mark.page === page ? mark.offset : offset;
  return {
    ...nomination,
    sections: { ...sections, significance: { page, offset: start } },
    opening:
      text.length >= OPENING_LENGTH.shortest ? { text, page: hasPageNumbers ? page : null } : null,
  };
}

/**
 * The first clean sentences of a place's statement of significance, as `{ text, page }`, or null.
 * `page` is null for text that came with no page breaks.
 */
export const findOpening = (nomination, place) =>
  nomination.pages ? withOpening(nomination, place).opening : null;
