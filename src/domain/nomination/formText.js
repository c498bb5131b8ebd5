// What the Park Service printed on its forms, as against what a preparer wrote on them.

const SHORTEST_NARRATIVE = 120;
const PLAIN_WORD = /(?:^| )[a-z]{2,}(?=[ ,.;]|$)/g;
const CHARACTERS_PER_PLAIN_WORD = 16;

const INSTRUCTIONS = new RegExp(
  [
    'this form is for use in',
    'paperwork reduction act',
    'estimated burden statement',
    '(?<!th(?:e|is) )proper?\\w+ (?:is associated with (?:events|the lives)|embodies the distinctive|has yielded)',
    '\\((?:provide|explain|describe|enter|mark|briefly describe|cite) ',
    'i hereby certify',
    'in my opinion, the property',
    'certifying official has considered',
    'justify criteria, criteria',
    'religious institution or used',
    'years (?:of age|old) or achiev\\w+ significance within',
    'see continuation sheet',
  ]
    .map((phrase) => `^.{0,100}${phrase}`)
    .join('|'),
  'i',
);

export const isInstruction = (line) => INSTRUCTIONS.test(line);

/** Whether a line of mended text is written prose, and not labels, instructions or scanner noise. */
export function isNarrative(line) {
  if (line.length < SHORTEST_NARRATIVE) return false;
  const opening = line.slice(0, 400);
  const plainWords = opening.match(PLAIN_WORD)?.length ?? 0;
  return plainWords * CHARACTERS_PER_PLAIN_WORD > opening.length && !INSTRUCTIONS.test(opening);
}

const LETTERHEAD =
  /NPS Form|OMB No|Department of the Interior|ister of Historic Places|(?:Nomination|Registration) Form|Continuation sheet|(?:Name o. Property|County an. State)$/im;
const LONGEST_LETTERHEAD = 12;
const SECTION_HEADING = /^\d{1,2}\. [A-Z][a-z]+(?:[ /][A-Za-z]+){0,6}(?: \/ Page \d+)?$/;
const SUBHEADING = /^[A-Z\d].{5,100}[^.,:;!?”"]$/;
const SPECKS = /^.{1,4}(?:\n\n?.{1,4}$)+/gm;
// Above a page's prose, these are stamps, running heads and what the scanner made of them.
const STAMP = /[A-Z]{4}|^.{1,8}(?<![.!?])$/;
const HAS_WORD_OR_NUMBER = /[A-Za-z]{3}|\d{2}|N\/A/;

function kindOf(
  line,
  { lines, isBeforeNarrative, isLetterhead, isAboveNarrative, isNarrativePage },
) {
  if (isNarrative(line)) return 'prose';
  if (SECTION_HEADING.test(line)) return 'heading';
  if (isLetterhead || INSTRUCTIONS.test(line) || !HAS_WORD_OR_NUMBER.test(line)) return 'aside';
  if (lines.length === 1 && isBeforeNarrative && SUBHEADING.test(line)) return 'heading';
  if (isNarrativePage && isAboveNarrative && STAMP.test(line)) return 'aside';
  return isNarrativePage ? 'prose' : 'form';
}

/**
 * A page's lines as `{ text, start, kind, opensParagraph }`, so that what was written stands out
 * from the form around it. `kind` is 'prose', 'heading', 'form' or 'aside'; nothing is left out.
 */
export function classifyLines(pageText) {
  // Stamps and tick marks scan as a column of specks, which is set as one line of equal length.
  const setText = pageText.replace(SPECKS, (specks) => specks.replaceAll('\n', ' '));
  const paragraphs = setText.split('\n\n').map((paragraph) => paragraph.split('\n'));
  const hasNarrative = paragraphs.map((lines) => lines.some(isNarrative));
  let end = 0;
  return paragraphs.flatMap((lines, index) => {
    const isAboveNarrative = !hasNarrative.slice(0, index + 1).includes(true);
    const context = {
      lines,
      isAboveNarrative,
      isBeforeNarrative: hasNarrative[index + 1],
      isNarrativePage: hasNarrative.includes(true),
      isLetterhead:
        isAboveNarrative &&
        lines.length <= LONGEST_LETTERHEAD &&
        lines.some((line) => LETTERHEAD.test(line)),
    };
    return lines.map((text, position) => {
      const start = setText.indexOf(text, end);
      end = start + text.length;
      return { text, start, kind: kindOf(text, context), opensParagraph: position === 0 };
    });
  });
}
