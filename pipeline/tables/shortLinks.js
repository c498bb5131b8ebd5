// A link never holds these two characters, so they can stand for its usual start and for the name.
const [START, NAME] = ['<', '>'];

const WIKIPEDIA = 'https://en.wikipedia.org/wiki/';
const NOMINATION = ['https://npgallery.nps.gov/NRHP/GetAsset/NRHP/', '_text'];
const ARCHIVES = 'https://catalog.archives.gov/id/';

/** Links are stored short. `shorten` gives what to store, and `expand` the SQL that undoes it. */
export const ARCHIVES_LINK = {
  shorten: (url) => url?.replace(ARCHIVES, START),
  expand: (column) => `replace(${column}, '${START}', '${ARCHIVES}')`,
};

/** An article is most often named as the place is. */
export const ARTICLE_LINK = {
  shorten: (url, name) => url?.replace(WIKIPEDIA, START).replace(name.replaceAll(' ', '_'), NAME),
  expand: (column) =>
    `replace(replace(${column}, '${START}', '${WIKIPEDIA}'), '${NAME}', replace(name, ' ', '_'))`,
};

/** A summary is from an article, or from NPGallery's file, whose link a space can stand for. */
export const SUMMARY_LINK = {
  shorten: (url, { id, name }) =>
    url === NOMINATION.join(id) ? ' ' : ARTICLE_LINK.shorten(url, name),
  expand: (column) =>
    `iif(${column} = ' ', '${NOMINATION.join("' || id || '")}', ${ARTICLE_LINK.expand(column)})`,
};
