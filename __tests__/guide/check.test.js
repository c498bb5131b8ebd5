import fc from 'fast-check';
import { numbersIn } from '../../src/domain/guide/check/numbers.js';
import { locateWords } from '../../src/domain/guide/check/words.js';
import { guideTask } from '../../src/services/ai/tasks/guideTask.js';
import {
  fact,
  inference,
  MILL_PAGES,
  MILL_PHOTO,
  nominationOf,
  question,
  WARD_MILL,
} from './wardMill.js';

const taskFor = (options, place = WARD_MILL) => guideTask(place, [MILL_PHOTO], 'events', options);
const { check } = taskFor({ nomination: nominationOf(MILL_PAGES) });
const verdictOf = (claim, checkReply = check) =>
  checkReply({ claims: [claim] }).claims[0]?.kind ?? 'dropped';

const BUILT = 'Ezra Ward built the mill in 1871';

test.each([
  ['an exact quote', fact('Ward built the mill in 1871.', 'N2', BUILT)],
  ['other case and spacing', fact('Ward built it.', 'n2', 'EZRA  ward\nbuilt the mill')],
  ['a line-end hyphen', fact('The walls are limestone.', 'N1', 'of coursed limestone beneath')],
  ['straight quote marks', fact('The flour won medals.', 'N2', `"Ward's Best" flour won`)],
  ['a corrected misprint', fact('The machinery was sold.', 'N2', 'administration sold the')],
  ['a name split by the scanner', fact('Anna Lindqvist carved it.', 'N1', 'door was carved by')],
  ['digits for words', fact('The flour won 24 medals.', 'N2', 'won twenty-four medals')],
  ['the end of a range', fact('It was sold by 1933.', 'N2', '1932-33 the adninistration sold')],
  ['a number beside the quote', fact('Ward built it in 1871 for $12,500.', 'N2', BUILT)],
  [
    'a count of what it quotes',
    fact(
      'Two crafts are named.',
      'N1',
      'structure of coursed limestone',
      'door was carved by the sculptor',
    ),
  ],
  ['a decade for a year', fact('Ward built the mill in the 1870s.', 'N2', BUILT)],
  ['a fair ellipsis', fact('It cost $12,500.', 'N2', 'built the mill … a cost of $12,500')],
  ['its own address', fact('Ward built the mill at 40 River Street.', 'N2', 'Ward built the mill')],
  ['a full name from another page', fact('Josiah Crane kept a ledger.', 'N3', 'kept a ledger of')],
  ['a short form spelled out', fact('Ward built the River Street Mill.', 'N2', BUILT)],
  ['a name in the plural', fact('The Wards built the mill.', 'N2', BUILT)],
  ['the record', fact('It was listed in February 1980.', 'R', 'Places: February 3, 1980')],
  [
    'quotes from two pages',
    fact(
      'Crane, who kept a ledger, died in 1868.',
      ['N2', 'N3'],
      'died in 1868',
      'Crane kept a ledger',
    ),
  ],
])('passes a fact with %s', (_, claim) => expect(verdictOf(claim)).toBe('fact'));

test.each([
  ['no source', fact('Ward built the mill.', [], BUILT)],
  ['an unknown source among real ones', fact('Ward built the mill.', ['N2', 'N9'], BUILT)],
  ['no quote', fact('Ward built the mill.', 'N2')],
  ['a quote of punctuation', fact('Ward built the mill.', 'N2', '…')],
  ['a trivial quote', fact('Ward built the mill.', 'N2', 'the mill')],
  ['an invented quote', fact('Ward built the mill.', 'N2', 'Ezra Ward raised the mill')],
  [
    'an invented quote beside a real one',
    fact('Ward built it.', 'N2', BUILT, 'with his own hands'),
  ],
  ['a quote from another source', fact('Ward built the mill.', 'N1', BUILT)],
  ['a quote that starts inside a word', fact('It was altered.', 'N1', 'altered. The attic was')],
  ['a changed decade', fact('Ward built the mill in the 1850s.', 'N2', BUILT)],
  ['a changed year', fact('Ward built the mill in 1872.', 'N2', BUILT)],
  [
    'a year changed in the quote too',
    fact('It was built in 1872.', 'N2', 'built the mill in 1872'),
  ],
  ['a changed number in words', fact('The flour won twenty medals.', 'N2', 'twenty-four medals')],
  [
    'a changed count of storeys',
    fact('It is a one-story structure.', 'N1', 'three-story structure'),
  ],
  ['a name that is not there', fact('Ward built the mill with Louis Sullivan.', 'N2', BUILT)],
  ['such a name first', fact('Sullivan built the mill in 1871.', 'N2', BUILT)],
  [
    'a changed first name',
    fact('Ward’s partner Abel Crane died.', 'N2', 'partner Josiah T. Crane'),
  ],
  ['a link', fact('Ward built the mill in 1871, see www.mill.', 'N2', BUILT)],
  ['a caption misquoted', fact('The wheel is iron.', 'P1', 'the great iron wheel')],
  ['an unknown kind', { ...fact('Ward built the mill.', 'N2', BUILT), kind: 'truth' }],
  ['an invented name, as an inference', inference('It suggests the hand of Louis Sullivan.', 'N2')],
  ['an invented year, as an inference', inference('It probably burned in 1905.', 'N2')],
  ['an invented year, as a question', question('Why was it burned in 1999?', 'N2')],
  ['no source, as a question', question('Who worked here?', [])],
])('drops a claim with %s', (_, claim) => expect(verdictOf(claim)).toBe('dropped'));

test.each([
  ['is only seen in a photo', fact('The wheel pit is open to the sky.', 'P1')],
  ['rests on a caption', fact('The wheel pit faces north.', 'P1', 'wheel pit from the north')],
  ['estimates a decade', inference('The cars suggest the 1940s.', 'P1')],
])('shows as an inference what %s', (_, claim) => expect(verdictOf(claim)).toBe('inference'));

test('never shows a claim from an unread file as a fact, nor its quote', () => {
  const task = taskFor({ nomination: { status: 'noText' }, pdfBase64: 'JVBERg==' });
  const { claims } = task.check({ claims: [fact('Ward built it in 1871.', 'PDF', BUILT)] });
  expect(claims).toMatchObject([{ kind: 'inference', quotes: [], sourceIds: ['nomination'] }]);
});

test('shows the source’s wording of a quote, with what an ellipsis left out', () => {
  const { claims } = check({
    claims: [fact('It cost $12,500.', 'N2', 'BUILT the mill … a cost of 12500')],
  });
  expect(claims[0].quotes).toEqual([
    { text: 'built the mill in 1871 at a cost of $12,500', sourceId: 'page-2', page: 2 },
  ]);
});

describe('in a group nomination', () => {
  const task = taskFor({
    nomination: nominationOf([
      'Alder Falls Multiple Resource Area\n1) Ezra Ward Mill\nThe mill ground corn for the valley.\n' +
        '2) Amos Ward Mill\nThe mill sawed walnut for the railroad.',
      'Historic Name: Tilden House\nThe house was designed by Orrin Pell.',
      'The porch was added after a fire.',
      'The Ezra Ward Mill closed after the flood.',
    ]),
  });

  test.each([
    ['fact', fact('The mill ground corn.', 'N2', 'mill ground corn for the valley')],
    ['dropped', fact('The Ward mill sawed walnut.', 'N3', 'mill sawed walnut for the railroad')],
    ['dropped', fact('Orrin Pell designed it.', 'N4', 'was designed by Orrin Pell')],
    ['dropped', inference('It was probably designed by Orrin Pell.', 'N4')],
    ['fact', fact('Orrin Pell designed the Tilden House.', 'N4', 'was designed by Orrin Pell')],
    ['dropped', fact('The porch was added.', 'N5', 'porch was added after a fire')],
    ['fact', fact('It closed after the flood.', 'N6', 'closed after the flood')],
  ])('%s: %j', (verdict, claim) => expect(verdictOf(claim, task.check)).toBe(verdict));
});

test.each([
  [
    'an unnumbered list of addresses',
    'Tilden House\n12 Elm Street, by Orrin Pell\n\n1) Ezra Ward Mill',
    'dropped',
  ],
  [
    'a misread heading of its own',
    'Historic Name: Ezra Vard Mill\n12 Elm Street, by Orrin Pell',
    'fact',
  ],
])('a group nomination with %s', (_, text, verdict) => {
  const task = taskFor({ nomination: nominationOf(['Thematic group', text]) });
  expect(verdictOf(fact('It is by Orrin Pell.', 'N2', 'Street, by Orrin Pell'), task.check)).toBe(
    verdict,
  );
});

test.each([
  ['a hundred and one dogs, one of them', [100]],
  ['two hundred fifty-six', [256]],
  ['$1.5 million or 1,500,000', [1_500_000, 1_500_000]],
  ['the nineteenth or 19th century', [19, 19]],
  ['in 1920 three mills, 1925/26', [1920, 3, 1925, 1926]],
])('reads the numbers in "%s"', (text, numbers) => {
  expect(numbersIn(locateWords(text))).toEqual(numbers);
});

test.each([['prose'], [null], [{}], [{ claims: 'none' }]])('refuses the reply %j', (reply) => {
  expect(() => check(reply)).toThrow();
});

test('accounts for every claim, whatever it holds', () => {
  const anyText = fc.string({ unit: 'grapheme' });
  const claim = fc.tuple(anyText, anyText).map(([text, quote]) => fact(text, 'N2', quote));
  fc.assert(
    fc.property(fc.array(fc.oneof(claim, fc.jsonValue())), (claims) => {
      expect(check({ claims })).toMatchObject({ claims: [], dropped: claims.length });
    }),
  );
});
