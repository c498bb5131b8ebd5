/** Why a listing is not in the atlas, in About the data and in the build's report. */
export const LEFT_OUT_LABELS = {
  withheld: 'Withheld',
  notListed: 'Removed or not listed',
  elsewhere: 'Outside the US',
  unnamed: 'With no name',
};

/** Everyone who hears from the app, and what they receive. */
export const RECIPIENTS = {
  'Your AI provider':
    'Only when you use your key. For a guide: the place’s record, nomination and photos. For Compare: the old photo and one camera frame. For Identify: one frame and the names and addresses of the listings ahead, which show roughly where you are.',
  'Library of Congress':
    'The name and town of a place that you open or download, to find its photos.',
  'National Park Service and National Archives':
    'The number of a place whose nomination you fetch. The Archives serve some files from Amazon’s storage.',
  'Google Maps':
    'Only while Streets is on in the map: the area in view, details of your device, and the map’s own usage and crash reports.',
};

/** What the app adds to the credits of the register that it carries. */
export const APP_CREDITS = [
  'National Park Service and National Archives: nomination files',
  'Library of Congress: photos. Rights vary, and each photo links to its source page',
  'US Census Bureau and Natural Earth (public domain): shores, highways, streets and water',
  'The Literata Project Authors (SIL Open Font License): the typeface',
  'Ionicons (MIT License): the icons',
];
