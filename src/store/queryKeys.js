/** The first part of the query keys that more than one file reads or refreshes. */
export const QUERY_ROOTS = {
  cache: 'cache',
  comparisons: 'comparisons',
  guide: 'guide',
  nomination: 'nomination',
  passport: 'passport',
  photoFile: 'photoFile',
  photos: 'photos',
};
