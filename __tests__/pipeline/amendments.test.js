import { sharedPath } from '../../scripts/lib/paths.js';
import { describeWithSharedData } from '../support/registers.js';
import { assemble, assembleFolder, feature } from './sources.js';

const NAME = 'Oak Mound Archeological District';
const SITE = {
  'Ref#': '71234567',
  'Property Name': NAME,
  'Restricted Address': 'TRUE',
  'Category of Property': 'DISTRICT',
  County: 'Saline',
};
const point = (id, fields) => feature(id, 'Point', [-97.6, 38.8], fields);

async function whereIs(name, cells, { site, points = [] } = {}) {
  const row = { ...SITE, 'Ref#': 9, 'Restricted Address': '', 'Street & Number': 'Swamp Rd.' };
  const rows = [
    { ...SITE, ...site },
    { ...row, 'Property Name': name, ...cells },
  ];
  const [{ lat, address }] = (await assemble({ rows, points: [point('9'), ...points] })).places;
  return [lat, address];
}

test.each([
  [NAME, {}],
  [NAME, { 'Request Type': 'Single', 'Category of Property': 'BUILDING' }],
  [`${NAME} (Boundaryincrease)`, {}],
  [`${NAME}, Expanded`, {}],
  [`${NAME} II`, { County: 'Rice and Saline Counties' }],
  [`${NAME} - North Parcel`, { County: '' }],
  [`${NAME} Museum`, {}],
  ['OAK MOUNDS ARCHAEOLOGICAL DIST.', {}],
  ['Oak Mound-Elm Creek District', {}],
  ['Greater Oak Mound Site', {}],
  ['Oak District', { 'Request Type': 'Boundary' }],
  ['Big Hill', { 'Request Type': 'Add.Doc.', 'Other Names': 'See Also:71234567' }],
  [`${NAME} II`, {}, { site: { County: 'Address Restricted' } }],
  ['Oakmound (Boundary Increase)', {}],
  ['Oak Mond (Boundary Increase)', {}],
  ['Boundary Increase (Oak Mound)', {}],
  [`Elm Terrace (${NAME})`, {}],
  ['Elm Terrace', { 'Other Names': NAME }],
  ['Site 14-SA-402', {}, { site: { 'Other Names': '14Sa0402' } }],
  ['No. 14SA402 (Boundary Increase)', {}, { site: { 'Property Name': 'Oak Mound (14SA402)' } }],
  ['Oak Mound (Boundary Increase)', {}, { site: { State: 'NEBRASKA', County: 'Gage' } }],
  ['Oak Mound (Boundary Increase)', {}, { site: { State: '' } }],
  ['Elm (Boundary Increase)', { 'Other Names': 'See Also:71234567' }, { site: { State: 'IOWA' } }],
  ['Elm (Boundary Increase)', { 'Street & Number': 'Swamp Rd.;See Also:71234567' }],
  [
    'Elm (Boundary Increase)',
    { 'Other Names': 'See Also:1234567' },
    { site: { 'Ref#': '01234567' } },
  ],
  ['Elm Cave (Boundary Increase)', {}, { points: [point('71234567', { RESNAME: 'Elm Cave' })] }],
  [
    'Elm Cave, Enlarged',
    {},
    { points: [point('5', { RESNAME: 'Elm Cave', State: 'KANSAS', Address: 'Restricted' })] },
  ],
])('%s %j is concealed', async (...row) => expect(await whereIs(...row)).toEqual([null, null]));

test.each([
  [NAME, {}, { site: { County: 'Rice' } }],
  ['Oak Mound Baptist Church', {}],
  [NAME, {}, { site: { State: 'NEBRASKA' } }],
  ['Site 14SA4021 (Boundary Increase)', {}, { site: { 'Property Name': 'Site 14SA4022' } }],
  ['Elm House', { 'Other Names': 'Oak Mound', 'Category of Property': 'BUILDING' }],
  ['Oak Mound', { 'Category of Property': 'BUILDING' }],
  ['Oak Street Historic District', { 'Request Type': 'Add.Doc.' }],
  ['Salina Lustron Historic District', {}, { site: { 'Property Name': 'Salina Site' } }],
  ['Fort Hill School', {}, { site: { 'Property Name': 'Fort Hill' } }],
  ['Oak, Ann, House', {}, { site: { 'Property Name': 'Oak House' } }],
  [NAME, { 'Request Type': 'Single' }, { site: { 'Request Type': 'Boundary' } }],
  [NAME, { 'Request Type': 'Single' }, { site: { 'Request Type': 'Add.Doc.' } }],
  [NAME, {}, { site: { 'Property Name': `${NAME} (Boundary Modification)` } }],
])('%s %j is another place', async (...row) => {
  expect(await whereIs(...row)).toEqual([38.8, 'Swamp Rd.']);
});

const beside = (siteName, cells) => ({ site: { 'Property Name': siteName, ...cells } });

test.each([
  ['Tarnwick Mound Group', 'Tarnwick Mound Complex (Boundary Increase)'],
  ['Tarnwick Village Site', 'Tarnwick Archeological Complex', { 'Request Type': 'Boundary' }],
  ['Tarnwick Village Site', 'Tarnwick Archeological Complex', { 'Request Type': 'Add.Doc.' }],
  ['Tarnwick Rockshelter', 'Tarnwick Rock Shelter and Village (Boundary Increase)'],
  ['Tarnwick Rockshelter', 'Tarnwick Rock Shelter'],
  ['Tarnwick Mound No. 2', 'Tarnwick Mound Number Two (Boundary Increase)'],
  ['Tarnwick, Eli, Farm Site', 'Eli Tarnwick Farmstead (Boundary Increase)'],
  ['Tarnwick-Voss Ruin', 'Ilder-Tarnwick Pueblo (Additional Documentation)'],
  ['Big Spring Mound Group', 'Big Spring Mound Complex (Boundary Increase)'],
  ['Tarnwick Mounds', 'Tarnwick Earthworks (Name Change)'],
  ['Tarnwick Mounds', 'Tarnwick Earthworks (Supplementary Listing)'],
  ['De Voss Site', 'DeVoss Earthworks (Boundary Increase)'],
  ['Tarnwick Cave', 'Tarnwik Cavern (Boundary Increase)'],
  ['Tarnwick Site', 'Amendment to the Tarnwick District'],
  ['Tarnwick Mounds', 'Boundary Increase for Tarnwick Earthworks'],
  ['Tarnwick Mounds', 'Tarnwick Earthworks (Bdy. Inc.)'],
  ['Tarnwick Mounds', 'Tarnwick Earthworks Boundary Reduction'],
  ['Archeological Site No. LA 54321', 'LA54321 (Boundary Increase)'],
  ['Archeological Site CA-TAR-402', 'CA-Tar-0402 (Boundary Increase)'],
  ['Tarnwick Ruin (AZ U:9:14)', 'Site AZ U:09:014 (Boundary Increase)'],
])('beside %s, %s is concealed', async (...[siteName, name, cells]) => {
  expect(await whereIs(name, cells, beside(siteName))).toEqual([null, null]);
});

test.each([
  ['Tarnwick Creek Mound Group', 'Ilder Creek Mound Group (Boundary Increase)'],
  ['Tarnwick Mound Group', 'Tarnwick Mound Complex (Boundary Increase)', { County: 'Rice' }],
  ['Site CA-TAR-402', 'Site CA-TAR-403 (Boundary Increase)'],
  ['Tarnwick Site', 'Tarnwick County Boundary Marker'],
])('beside %s, %s keeps its pin', async (...[siteName, name, siteCells]) => {
  expect(await whereIs(name, {}, beside(siteName, siteCells))).toEqual([38.8, 'Swamp Rd.']);
});

test("a family's name ties a building's amendment to its farm, but not to its mound", async () => {
  const amendment = [
    'Eli Tarnwick House (Boundary Increase)',
    { 'Category of Property': 'BUILDING' },
  ];
  expect(await whereIs(...amendment, beside('Tarnwick Farm Site'))).toEqual([null, null]);
  expect(await whereIs(...amendment, beside('Tarnwick Mound'))).toEqual([38.8, 'Swamp Rd.']);
});

test('a word that many names in the state use ties no amendment to a site', async () => {
  const houses = [...'ABCDEFGHIJKL'].map((initial, index) => ({
    'Ref#': 100 + index,
    'Property Name': `Eli ${initial}. Voss House`,
  }));
  const rows = [
    { ...SITE, 'Property Name': 'Eli Tarnwick Site' },
    { 'Ref#': 9, 'Property Name': 'Eli Ilder Farm (Boundary Increase)' },
    ...houses,
  ];
  const { places } = await assemble({ rows, points: [point('9')] });
  expect(places.find(({ id }) => id === '00000009').lat).toBe(38.8);
});

describeWithSharedData('awkward source folders', () => {
  const buildAwkward = (name) => assembleFolder(sharedPath('samples/awkward-sources', name));

  test('no amendment keeps its pin or address', async () => {
    const { places } = await buildAwkward('amendments');
    expect(places).toMatchObject(Array(6).fill({ lat: null, address: null }));
  });

  test('every other mark withholds', async () => {
    expect((await buildAwkward('other-marks')).places).toEqual([]);
  });

  test.each([
    ['formula-flag', 'row 2, "Restricted Address": the formula has no stored value'],
    ['stray-quote', 'row 2: a quotation mark'],
    ['decimal-comma', 'mixes decimal commas ("10,4") with decimal points ("0.125")'],
  ])('%s is refused: %s', (name, cause) => expect(buildAwkward(name)).rejects.toThrow(cause));
});
