// What the Park Service printed on its forms, as against what a preparer wrote on them.

const SHORTEST_NARRATIVE = 120;
const PLAIN_WORD = /(?:^| )[a-z]{2,}(?=[ ,.;]|$)/g;
const CHARACTERS_PER_PLAIN_WORD = 16;

const INSTRUCTIONS = new RegExp(
  [
    'this form is for use in',
    'paperwork reduction act',
    'estimated burden statement',
    'property (?:is associated with (?:events|the lives)|embodies the distinctive|has yielded)',
    '\\((?:provide|explain|describe|enter|mark|briefly describe|cite) ',
    'i hereby certify',
  ]
    .map((phrase) => `^.{0,100}${phrase}`)
    .join('|'),
  'i',
);

/** Whether a line of mended text is written prose, and not labels, instructions or scanner noise. */
export function isNarrative(line) {
  if (line.length < SHORTEST_NARRATIVE) return false;
  const opening = line.slice(0, 400);
  const plainWords = opening.match(PLAIN_WORD)?.length ?? 0;
  return plainWords * CHARACTERS_PER_PLAIN_WORD > opening.length && !INSTRUCTIONS.test(opening);
}
