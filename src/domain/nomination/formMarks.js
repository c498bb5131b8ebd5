// The printed words that say which part of a form the next prose belongs to, from the landmark
// survey forms of the 1960s to today's.

// OCR often misreads the g and f of "significance", and the f of "of".
const SIGNIFICANCE = 'si.ni.[il1]cance';
const STATEMENT = `statement o. (?:histori\\w+ |national )?${SIGNIFICANCE}`;
const PROMPT = String.raw`(?: ?\([^)\n]{0,300}\))?`;
// A heading stands alone, or is followed by a colon, a prompt or a new sentence.
const ENDS = String.raw`${PROMPT}(?:[^\w\n]*$|[ ]?[:—–-]+| (?=the |this |built ))`;
const LINE = String.raw`^[^\w\n]{0,3}`;
const item = (number) => String.raw`${LINE}(?:section |item )?${number}[^\w\n]{0,3}`;
const ANY_ITEM = String.raw`${LINE}(?:(?:section |item )?\d{1,2}[^\w\n]{0,3})?`;
// "See Section 8, page 3" and "the Statement of Significance" are a writer's words.
const UNCITED = String.raw`(?<!\(|\b(?:[Ss]ee|SEE|the|this|in|under|of|and) )`;

const sheetOf = (number) =>
  String.raw`\b(?:section|item)(?:(?: number| no\.?)[ :]*${number}\b(?:,? page[ :]*\d*)?|[ :]*${number},? page[ :]*\d*)`;

const anyCase = (...patterns) => new RegExp(patterns.join('|'), 'gim');
const exactCase = (...patterns) => new RegExp(patterns.join('|'), 'gm');

/**
 * Each has a `section`, and a `kind`: the 'summary' that newer forms ask for, a 'heading', or the
 * label of a continuation 'sheet'. Most are also found inside a line, since the archives' text
 * and some scans have lost their line breaks.
 */
export const MARKS = [
  {
    section: 'significance',
    kind: 'summary',
    pattern: anyCase(
      `(?:${STATEMENT}\\W{1,3})?summary paragraph \\(provide[^)]{0,300}\\)`,
      `${UNCITED}${STATEMENT}\\W{1,3}summary(?: paragraph)?${PROMPT}`,
      `${UNCITED}(?:introduction: )?summary ${STATEMENT}${PROMPT}`,
    ),
  },
  {
    section: 'significance',
    kind: 'heading',
    pattern: anyCase(
      `${ANY_ITEM}(?:narrative )?${STATEMENT}${ENDS}`,
      `${ANY_ITEM}(?:(?:histor\\w+|architectural) (?:and |& )?)*(?:${SIGNIFICANCE}|importance)(?: statement)?(?: and (?:discussion|description))?${ENDS}`,
      String.raw`state \S+ o. (?:the )?property,? and [^]{0,140}?above\.?`,
      String.raw`\(explain the ${SIGNIFICANCE}[^)]{0,100}\)`,
    ),
  },
  {
    section: 'significance',
    kind: 'heading',
    pattern: exactCase(
      `${UNCITED}(?:8\\. )?(?:Narrative )?Statement of Significance(?![.,)]| [a-z])${PROMPT}`,
      `${UNCITED}(?:STATEMENT OF|8\\.?) SIGNIFICANCE${PROMPT}`,
      // The bare item numbers of a group submission.
      String.raw`^8[.,] (?=(?:Period|Areas?|Specific [Dd]ates?)\b|The [^]{0,400}significan)`,
    ),
  },
  {
    section: 'significance',
    kind: 'sheet',
    pattern: anyCase(UNCITED + sheetOf('8'), `${item(8)}(?:narrative )?${STATEMENT}.{0,20}$`),
  },
  {
    section: 'description',
    kind: 'heading',
    pattern: anyCase(
      `${item(7)}(?:narrative |physical )?descri.tion`,
      `${ANY_ITEM}(?:narrative |physical |architectural |property )?description(?: and statement of integrity)?${ENDS}`,
      `${LINE}narrative description`,
      `describe (?:the )?present and (?:original|historic)${PROMPT}(?: physical appearance\\.?)?`,
      String.raw`\((?:briefly )?describe the (?:historic and current|general)[^)]{0,500}\)`,
      '^7[.,] (?=condition)',
    ),
  },
  {
    section: 'description',
    kind: 'sheet',
    pattern: anyCase(UNCITED + sheetOf('7(?: ?(?:&|and|,) ?\\d)?')),
  },
  {
    section: 'other',
    kind: 'heading',
    pattern: anyCase(
      'major biblio\\w+',
      `${ANY_ITEM}(?:bibliography|geographic\\w+ data|form prepared by|boundary justification)`,
      `${ANY_ITEM}verbal boundary description`,
      `${UNCITED}${sheetOf('(?:9|1[0-3]|photo\\w*)')}`,
      `period o. ${SIGNIFICANCE} \\(justif[^)]*\\)`,
      'criteria considerations \\(explan[^)]*\\)',
    ),
  },
];

/** Fields that only the significance page of a form from before 1986 has. */
export const OLD_FORM_FIELDS = anyCase(
  '1[4-7]00 ?- ?1[4-7]99',
  'specific date',
  'builder ?/ ?arc',
  'pre-columbian',
  'justify below',
  'social ?/ ?human',
  'religion ?/ ?phi',
  'politics ?/ ?gov',
);

/** The Park Service's own corrections, which are often bound in ahead of the form. */
export const CORRECTIONS = /amended items in nomination[^]{0,3000}?(?:distribution:|$)/gi;
