// Invented nominations, laid out and spoiled as the real ones of each decade are.
// Each is `[name, the text of its pages, the opening and its page, or null]`.

export const KILN = { name: 'Orson Vale Lime Kiln', layer: 'individual', otherNames: null };

const CASE =
  'The Vale Lime Kiln is significant as the last of nine that burned lime along Otter Creek. ' +
  'Orson Vale built it in 1851, and its mortar went into most of the county’s bridges.';
const HISTORY =
  'In the spring of 1851 a party of quarrymen came up from the coast and settled on the creek. ' +
  'They found good stone within a mile, and by autumn they were burning it day and night.';
const LATER =
  'After the war the works passed to a cousin, who added an important second pot and a cooperage. ' +
  'The railroad took the trade away in 1890, and the fires were drawn for the last time.';
const FABRIC =
  'The Vale Lime Kiln is a square tower of coursed rubble, set into a bank so that it could be ' +
  'loaded from above. Its draw arch is lined with firebrick, and a shed of later date adjoins it.';
const NEIGHBOUR =
  'The Amos Vale House is significant as the finest Greek Revival dwelling in the township. It was ' +
  'built in 1840 for a miller, and it keeps its portico, its stair and most of its hardware.';
const COVER =
  'The Otter Creek Multiple Resource Area is significant for its record of a century of rural ' +
  'industry, from the first sawmill of 1790 to the closing of the Vale quarries in the Depression.';

const SHEET = 'NPS Form 10-900-a\nNational Register of Historic Places\nContinuation Sheet';
const OLD_DESCRIPTION = `DESCRIBE THE PRESENT AND ORIGINAL (IF KNOWN) PHYSICAL APPEARANCE\n${FABRIC}`;
const BOXES_1969 =
  'PERIOD (Check One or More as Appropriate):\nQ Pre-Columbian | Q 16th Century Q 18th Century\n' +
  'SPECIFIC DATE(S) (If Applicable and Known) 1851\nAbor iginal Q Education Q Political\n' +
  '[X] Industry Q Religion/Phi-\nlosophy\nQ Conservation Q Music Q Transportation';
const BOXES_1974 =
  '—PREHISTORIC —1400-1499 —1500-1599 X_1800-1899\n_ARCHEOLOGY-PREHISTORIC _COMMUNITY PLANNING\n' +
  'SPECIFIC DATES 1851 BUILDER/ARCHITECT Orson Vale';
const BOXES_1982 =
  '8. Significance\nPeriod Areas of Significance—Check and justify below\n' +
  'prehistoric archeology-prehistoric community planning landscape architecture religion ' +
  '1400-1499 archeology-historic conservation law science 1500-1599 agriculture economics\n' +
  'Specific dates 1851 Builder/Architect';
const CRITERIA =
  '8. Statement of Significance\nApplicable National Register Criteria\n\nX A Property is ' +
  'associated with events that have made a significant contribution to the broad patterns of our ' +
  'history.\n\nD Propeny has yielded, or is likely to yield, information important in prehistory ' +
  'or history.\n\nG less than 50 years of age or achieved significance within the past 50 years.';
const END_OF_FORM =
  'Narrative Statement of Significance\n(Explain the significance of the property on one or more ' +
  'continuation sheets.)\n9. Major Bibliographical References';
const SUMMARY_PROMPT =
  'Statement of Significance Summary Paragraph (Provide a summary paragraph that includes level ' +
  'of significance, applicable criteria, justification for the period of significance, and any ' +
  'applicable criteria considerations.)';
const JUSTIFY_PROMPT =
  'State Significance of Property, and Justify Criteria, Criteria Considerations, and Areas and ' +
  'Periods of Significance Noted Above.';
const DATES =
  'It begins in 1851, when the kiln was first fired, and it ends in 1890, when the last load was ' +
  'drawn. The years of abandonment that followed add nothing to the significance of the place.';

const old = (page) => ['Form No. 10-300', OLD_DESCRIPTION, page];
const headed = (text) => old(`STATEMENT OF SIGNIFICANCE\n${text}`);
const on = (page, text = CASE) => ({ text, page });
const [FIRST_SENTENCE] = CASE.split(/(?<=\.) /);
const doubleSpaced = (text) => text.replace(/(.{45,70}) /g, '$1\n\n');

export const AWKWARD_FORMS = [
  [
    'a 1969 form',
    old(`${BOXES_1969}\nSTATEMENT OF SIGNIFICANCE (Include Personages, Dates, Etc.)\n${HISTORY}`),
    on(3, HISTORY),
  ],
  ['a 1969 form with no heading', old(`${BOXES_1969}\nz\no\nUJ\n\n${HISTORY}`), on(3, HISTORY)],
  [
    'a 1974 form with its heading spoiled',
    old(`${BOXES_1974}\n5TATEMFNT 0F 5IGNIFIC/\\NCE\n${HISTORY}\n\n${LATER}`),
    on(3, HISTORY),
  ],
  ['a form with no legible word', old(`|Q .;: ^^\n\n${CASE}\n\n${LATER}`), on(3)],
  ['the same, with a history that could be any section', old(`|Q .;: ^^\n\n${HISTORY}`), null],
  ['double-spaced typing', headed(doubleSpaced(CASE)), on(3)],
  [
    'a sentence in the builder’s box',
    old(
      `${BOXES_1982} Attributed to the masons of the Erie Canal by a local tradition.\n` +
        `Statement of Significance (in one paragraph)\n${HISTORY}`,
    ),
    on(3, HISTORY),
  ],
  [
    'a description that goes on after an empty statement',
    [...old(`${BOXES_1982}\nStatement of Significance\nSee continuation sheet`), FABRIC],
    null,
  ],
  [
    'a prompt run into its answer',
    [`8. Statement of Significance\nCertifying official has considered\n${JUSTIFY_PROMPT} ${CASE}`],
    on(1),
  ],
  [
    'continuation sheets after the tick boxes',
    [
      `${CRITERIA}\n${END_OF_FORM}`,
      `${SHEET}\nSection number 7 Page 1\n\n${FABRIC}`,
      `${SHEET}\nSection number 8 Page 2\nVale Lime Kiln\nAddison County, VT\n\n${HISTORY}`,
      `${SHEET}\nSection number 8 Page 3\n\n${LATER}`,
    ],
    on(3, HISTORY),
  ],
  [
    'continuation sheets with their numbers lost',
    [CRITERIA, END_OF_FORM, `${SHEET}\nSection number Page\n\n${FABRIC}`, `${SHEET}\n\n${CASE}`],
    on(4),
  ],
  ['tick boxes and nothing else', [`${CRITERIA}\n${END_OF_FORM}`, `${SHEET}\n\n${FABRIC}`], null],
  [
    'a running head joined to the prose',
    [`${SHEET} Section number 8 Page 1 Vale Lime Kiln Addison County, Vermont ${CASE}`],
    on(1),
  ],
  [
    'a form that justifies its dates first',
    [
      `${CRITERIA}\nPeriod of Significance (justification)\n${DATES}`,
      `${SUMMARY_PROMPT}\n${CASE}\n\nNarrative Statement of Significance\n${HISTORY}`,
    ],
    on(2),
  ],
  [
    'the same, with that label spoiled',
    [`${CRITERIA}\n${DATES}`, `${SUMMARY_PROMPT} ${CASE}`],
    on(2),
  ],
  [
    'a summary on the page after its prompt',
    [`${SUMMARY_PROMPT}\nSection 8 page 9`, `Vale Lime Kiln\nName of Property\n\n${HISTORY}`],
    on(2, HISTORY),
  ],
  [
    'the summary paragraph of the description',
    [`Narrative Description\nSummary Paragraph\n${CASE}\n\nSee Section 8, page 9. ${LATER}`],
    null,
  ],
  [
    'a landmark form of the 1990s',
    [`8. STATEMENT OF SIGNIFICANCE\nNHL Criteria: 1`, `${JUSTIFY_PROMPT}\n\nSummary\n\n${CASE}`],
    on(2),
  ],
  [
    'a landmark form of today',
    [
      '5. SIGNIFICANCE STATEMENT AND DISCUSSION\n\nINTRODUCTION: SUMMARY STATEMENT OF ' +
        `SIGNIFICANCE\n${CASE.replace('Creek.', 'Creek.1').replace(/$/, '2')}`,
      `6. PROPERTY DESCRIPTION AND STATEMENT OF INTEGRITY\n${FABRIC}`,
    ],
    on(1),
  ],
  [
    'a landmark survey form of the 1960s',
    [`7. IMPORTANCE AND DESCRIPTION (Describe briefly what makes site important)\n${HISTORY}`],
    on(1, HISTORY),
  ],
  [
    'a state’s inventory form',
    [`HISTORICAL SIGNIFICANCE (explain the role owners played in local history)\n${HISTORY}`],
    on(1, HISTORY),
  ],
  [
    'the Park Service’s corrections, bound in first',
    [
      `SUPPLEMENTARY LISTING RECORD\nAmended Items in Nomination:\nSignificance:\n${DATES}\nDISTRIBUTION:`,
      `Section number 8 Page 1\n${CASE}`,
    ],
    on(2),
  ],
  [
    'a group’s cover, a relative’s house, and then the place',
    [COVER, NEIGHBOUR, CASE].map((text) => `8. Significance\n${text}`),
    on(3),
  ],
  [
    'a group that never comes to the place',
    [COVER, NEIGHBOUR, HISTORY].map((text) => `8. Significance\n${text}`),
    null,
  ],
  [
    'a group’s inventory forms',
    [
      `Thematic Group\nHistoric Name: Amos Vale House\nSignificance: ${LATER}`,
      `Historic Name: Orson Vale Lime Kiln\nSignificance: ${HISTORY}`,
    ],
    on(2, HISTORY),
  ],
  [
    'a one-line first paragraph',
    headed(`${FIRST_SENTENCE}\n\n${HISTORY}`),
    on(3, `${FIRST_SENTENCE} ${HISTORY}`),
  ],
  ['a footnote mark misread', headed(CASE.replace('Creek.', 'Creek.^')), on(3)],
  [
    'a first paragraph that is all noise',
    headed(`${CASE.replace(/[aeiot]/g, '|')}\n\n${HISTORY}`),
    null,
  ],
  [
    'a later sheet of a statement whose start is lost',
    [...old('~~ ,, ;;'), `ITEM NUMBER 8 PAGE 2\n\nHe sold up in the end. ${LATER}`],
    null,
  ],
  [
    'a covering letter',
    [
      'Dear Keeper:\n\nWe are pleased to submit the Vale Lime Kiln, which is eligible for listing.',
      `Section number 8 Page 1\n${CASE}`,
    ],
    on(2),
  ],
  ['double-spaced tick boxes', [doubleSpaced(CRITERIA), `Section number 8 Page 1\n${CASE}`], on(2)],
  ['noise in the second sentence', headed(CASE.replace('1851', 'l85l')), on(3, FIRST_SENTENCE)],
  ['a sentence that the page cuts off', headed(CASE.slice(0, -20)), on(3, FIRST_SENTENCE)],
  ['a statement that starts in mid-sentence', headed(HISTORY.slice(3)), null],
  ...['tbe last', 'th e last', 'the la.st', 'the l^st', 'the lasT', 'the 1ast', '| the last'].map(
    (noise) => [
      `"${noise}" in the first sentence`,
      headed(`${CASE.replace('the last', noise)}\n\n${LATER}`),
      null,
    ],
  ),
];
