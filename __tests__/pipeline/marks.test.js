import { assemble, feature } from './sources.js';

const ID = '70000001';
const pointOf = (id, CONSTRANT) => feature(id, 'Point', [-97.6, 38.8], { CONSTRANT });
const toOpening = (text) => ({ text, page: 1, url: 'https://npgallery.nps.gov/' });

const SOURCES = {
  caveat: (text) => ({ points: [pointOf(ID, text)] }),
  name: (text) => ({ rows: [{ 'Property Name': text }] }),
  address: (text) => ({ rows: [{ 'Street & Number': text }] }),
  summary: (text) => ({ files: { 'summaries.csv': `Ref#,Summary\n${ID},"${text}"\n` } }),
  opening: (text) => ({
    files: { 'gathered.jsonl': `${JSON.stringify({ id: ID, opening: toOpening(text) })}\n` },
  }),
};
const placesWith = async (field, text) => (await assemble(SOURCES[field](text))).places;

test.each([
  ['caveat', 'The location of this site is restricted'],
  ['caveat', 'Location information is restricted under Section 304 of the NHPA'],
  ['caveat', 'These data are confidential and must not be released to the public'],
  ['caveat', 'Sensitive archeological site'],
  ['caveat', 'Some points are approximate. Withheld to protect buried resources.'],
  ['caveat', 'Public release prohibited'],
  ['caveat', 'For official use only'],
  ['caveat', 'Do not display on public maps'],
  ['name', 'Tarnwick Mound (Address Restricted 14SA402)'],
  ['name', 'Tarnwick Mound RESTRICTED'],
  ['name', 'Tarnwick Mound-Restricted'],
  ['name', 'RESTRICTED Tarnwick Mound'],
  ['name', 'Tarnwick Mound (restricted file)'],
  ['address', 'Address Unpublished'],
  ['address', 'Address omitted per ARPA'],
  ['address', 'Exempt from disclosure (NHPA Sec. 304)'],
  ['address', 'Contact the tribe for location'],
  ['address', 'Address on file with SHPO'],
  ['address', 'Address not available to the public'],
  ['summary', 'A mound. Its location is restricted to protect it from looting.'],
  ['summary', 'The exact location of the site is kept secret.'],
  ['summary', 'The state does not disclose its location.'],
  ['summary', 'The mound lies at an undisclosed location.'],
  ['opening', 'Its location is restricted to protect it from looting.'],
])('the %s "%s" withholds its place', async (field, text) => {
  expect(await placesWith(field, text)).toEqual([]);
});

test.each([
  ['caveat', 'Locations of restricted, sensitive, or confidential sites are omitted'],
  ['caveat', 'A location may be withheld under Section 304 of the NHPA'],
  ['caveat', 'Sensitive information has been removed from this dataset'],
  ['caveat', 'There are no known use restrictions'],
  ['caveat', 'Restrictions: none'],
  ['caveat', 'Subject to copyright restrictions'],
  ['caveat', 'Use is restricted to general planning'],
  ['caveat', 'Digitized from an unpublished map; datum omitted'],
  ['name', "Tarnwick's Secret"],
  ['name', 'Tarnwick Confidential Loan Building'],
  ['address', 'Address unknown at this time'],
  ['address', 'Location: Elm St. at the river'],
  ['address', 'No. 2 Public Square (not open to the public)'],
  ['address', 'From the junction with Old Elm Rd.'],
  ['address', 'Hidden Valley Rd., Sec. 304'],
  ['summary', 'Its location was kept secret during the war.'],
  ['summary', 'Its location is protected from the wind by a bluff.'],
  ['summary', 'The location of ornament is restricted to the porch.'],
  ['summary', 'Its location is hidden by trees.'],
  ['summary', 'Its location is private property.'],
  ['summary', 'The location restricted the size of the mill.'],
  ['summary', 'Moved to this location in 1950, it is restricted to walkers.'],
])('the %s "%s" withholds nothing', async (field, text) => {
  expect(await placesWith(field, text)).toHaveLength(1);
});

describe('a caveat on most of a layer', () => {
  const ids = Array.from({ length: 30 }, (_, index) => String(71000000 + index));
  const rows = ids.map((id) => ({ 'Ref#': id }));

  test('is about no one place, however it is worded', async () => {
    const caveat = 'Treat sensitive material with care';
    const [first, ...others] = ids;
    const points = [
      pointOf(first, `${caveat}; this site is restricted`),
      ...others.map((id) => pointOf(id, caveat)),
    ];
    expect((await assemble({ rows, points })).places.map(({ id }) => id)).toEqual(others);
  });

  test('still withholds if it is a mark and nothing else', async () => {
    const points = ids.map((id) => pointOf(id, 'Address Restricted'));
    expect((await assemble({ rows, points })).places).toEqual([]);
  });
});
