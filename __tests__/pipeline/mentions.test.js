import { assemble } from './sources.js';

const WIKI = 'https://en.wikipedia.org/wiki/';

async function placeBeside(siteName, { row = {}, text = 'A hall.', link = '' }) {
  const site = { 'Ref#': '71234567', 'Property Name': siteName, 'Restricted Address': 'TRUE' };
  const files = {
    'summaries.csv': `Ref#,Summary,Source URL\n70000001,"${text}",${link}\n`,
    'details.csv': `Ref#,Architect,Style,Year Built,Source URL\n70000001,,,1890,${link}\n`,
  };
  return (await assemble({ rows: [row, { ...site, County: 'Saline' }], files })).places[0];
}

test.each([
  ['Cave of the Elms', 'A hall below the Cave of the Elms.'],
  ['Zanvale Site No. 2', 'A hall beside Zanvale Site No. 2.'],
  ['Zanvale Historic District', 'A hall in the Zanvale Historic District.'],
  ['Oak Mound (14SA402)', 'A hall beside 14-Sa-402.'],
  ['OSPREY (shipwreck)', 'A light above the wreck of the Osprey.'],
])('a summary that places %s is left out', async (siteName, text) => {
  expect((await placeBeside(siteName, { text })).summary).toBeNull();
});

test.each([
  ['Oak Mound (14SA402)', 'A hall, 14SA40 in the state survey.'],
  ['Archeological Site (14SA402)', 'A hall with an archeological site.'],
  ['Narrows, The', 'A hall above the narrows.'],
  ['Tarnwick Mound Group', 'A hall built by Eli Tarnwick on Tarnwick Road.'],
  ['Tarnwick Mound Group', 'A hall built by Eli Tarnwick. Site work began in 1890.'],
  ['Tarnwick Creek Indian Mounds', 'A hall on Tarnwick Creek, near an Indian mound.'],
  ['Tarnwick Battlefield and Voss Grove', 'A hall also known as Tarnwick Grove.'],
  ['Salina Mound Group', 'A hall in the village of Salina.'],
])('beside %s, "%s" is kept', async (siteName, text) => {
  expect((await placeBeside(siteName, { text })).summary).toMatchObject({ text });
});

test.each([
  ['Peña Blanca Site', `${WIKI}Pe%C3%B1a_Blanca`],
  ["Ann's Cave", `${WIKI}Ann%27s_Cave`],
])('an escaped link to %s is left out', async (siteName, link) => {
  expect(await placeBeside(siteName, { link })).toMatchObject({ summary: null, detailsUrl: null });
});

test.each([
  [{ 'Street & Number': '200 ft. N of 14SA402' }],
  [{ 'Street & Number': 'Adjoins listing 71234567' }],
  [{ 'Other Names': 'House on the Oak Mound Site' }],
])('a public row loses %j', async (row) => {
  const place = await placeBeside('Oak Mound (14SA402)', { row });
  expect(place).toMatchObject({ address: null, otherNames: null });
});

describe.each([
  ['Tarnwick Mound and Village Site', 'A hall 200 yards east of Tarnwick Mound.'],
  ['Tarnwick Mound Group', 'A hall beside the Tarnwick Mounds.'],
  ['Tarnwick Bluff Rockshelter', 'A hall below Tarnwick Rock Shelter.'],
  ['Tarnwick Village Site', 'A hall beside the Tarnwick site.'],
  ['Tarnwick, Eli, Farm Site', 'A hall across the road from the Tarnwick farm.'],
  ['Tarnwick Bison Kill Site', 'A hall north of the Tarnwick kill.'],
  ['Big Spring Mound Group', 'A hall east of the Big Spring mounds.'],
  ['TARNWICK (schooner) Shipwreck', 'The schooner Tarnwick sank off its pier.'],
  ['Tarnwick-Voss Mounds', 'A hall facing the earthworks at Tarnwick.'],
])('part of the name %s, in "%s"', (siteName, text) => {
  const summaryIn = async (County) =>
    (await placeBeside(siteName, { row: { County }, text })).summary;

  test('costs a place its summary in that county only', async () => {
    expect(await summaryIn('Saline')).toBeNull();
    expect(await summaryIn('Rice')).toMatchObject({ text });
  });
});

describe('a site over the state line', () => {
  const text = 'A hall across the river from the Oak Mound site.';
  const label = { 'Street & Number': 'Opposite the Oak Mound Site' };

  test('is placed by no summary or address next door', async () => {
    const place = await placeBeside('Oak Mound', { row: { State: 'MISSOURI', ...label }, text });
    expect(place).toMatchObject({ summary: null, address: null });
  });

  test('is not placed by its site number either', async () => {
    const beside = { row: { State: 'MISSOURI' }, text: 'A hall opposite 14SA402.' };
    expect((await placeBeside('Oak Mound (14SA402)', beside)).summary).toBeNull();
  });

  test('costs a namesake in a far state nothing', async () => {
    const place = await placeBeside('Oak Mound', { row: { State: 'MAINE', ...label }, text });
    expect(place).toMatchObject({ summary: { text }, address: label['Street & Number'] });
  });
});
