// A nomination for a place that does not exist, laid out as the 1990 form is.

export const DESCRIPTION =
  'The mill is a three-story brick building on a granite footing, with a slate roof and a square ' +
  'stair tower that faces the river. Its wheel pit and head race survive beneath the east wing.';

export const SIGNIFICANCE =
  'The mill is significant as the first in the valley to be lit by electricity. Ada Thorne bought ' +
  'it in 1887 and called it “the people’s lantern,” and it wove blankets until the flood of 1936.';

export const MILL_PAGES = [
  'NPS Form 10-900\nUnited States Department of the Interior\n\n1. Name of Property\nThorne Mill',
  `7. Narrative Description\n\n${DESCRIPTION}`,
  '',
  `8. Statement of Significance\n\n${SIGNIFICANCE}`,
  '9. Major Bibliographical References\n\nCounty deeds, and the account books of the mill.',
];

export const MILL = {
  refNumber: '66000523',
  name: 'Thorne Mill',
  stateCode: 'NY',
  nominationUrl: null,
};
export const LINKED_MILL = { ...MILL, nominationUrl: 'https://catalog.archives.gov/id/4100' };
