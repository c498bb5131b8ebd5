/** What a source folder holds. The sheet may also be a CSV file, or keep its official name. */
export const SOURCE_FILES = {
  sheet: 'listed.xlsx',
  points: 'points.geojson',
  polygons: 'polygons.geojson',
  details: 'details.csv',
  summaries: 'summaries.csv',
  gathered: 'gathered.jsonl',
  surveys: 'surveys.json',
  snapshot: 'snapshot.json',
};

/** The folder, inside a source folder, where a download keeps its parts until it is complete. */
export const UNFINISHED_DOWNLOAD = '.download';
