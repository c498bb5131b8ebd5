/** An invented place and nomination, with the flaws of a scanned form. */
export const WARD_MILL = {
  id: '99000001',
  refNumber: '99000001',
  name: 'Ezra Ward Mill',
  kind: 'building',
  layer: 'individual',
  address: '40 River St.',
  city: 'Alder Falls',
  state: 'Ohio',
  listedDate: '1980-02-03',
  isLandmark: false,
};

export const MILL_PAGES = [
  `7. Description
The mill is a three-story structure of coursed lime-
stone beneath a slate roof. Its wheel pit remains unaltered.
The attic was not used for storage after the flood.
Its door was carved by the sculptor Anna Lind qvist.`,
  `8. Statement of Significance
Ezra Ward built the mill in 1871 at a cost of $12,500. His
partner Josiah T. Crane died in 1868. The “Ward’s Best” flour
won twenty-four medals. The design may be the work of
Orrin Pell, who trained in Dayton. In 1932-33 the adninistration sold
the machinery. The town had 2 million bushels in store.`,
  `9. Bibliography
Crane kept a ledger of wages, which the county library holds.`,
];

export const nominationOf = (texts, changes) => ({
  status: 'text',
  pages: texts.map((text, index) => ({ number: index + 1, text })),
  sections: { description: { page: 1, offset: 0 }, significance: { page: 2, offset: 0 } },
  fileUrl: 'https://npgallery.nps.gov/NRHP/GetAsset/NRHP/99000001_text',
  hasPageNumbers: true,
  ...changes,
});

export const MILL_PHOTO = {
  id: 'oh0001-1',
  title: 'View of the wheel pit from the north',
  date: '1936',
  sourcePageUrl: 'https://www.loc.gov/item/oh0001/',
};

const claimOf =
  (kind) =>
  (text, sourceIds, ...quotes) => ({
    section: 1,
    kind,
    sourceIds: [sourceIds].flat(),
    quotes,
    text,
  });
export const fact = claimOf('fact');
export const inference = claimOf('inference');
export const question = claimOf('question');
