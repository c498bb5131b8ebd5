const OPTIONS = `
  CREATE TABLE FilterOption (filter TEXT NOT NULL, value TEXT, count INTEGER NOT NULL);
  INSERT INTO FilterOption
    SELECT 'landmark', NULL, count(*) FROM Place WHERE isLandmark GROUP BY isLandmark
    UNION ALL SELECT 'kind', kind, count(*) FROM Place GROUP BY kind
    UNION ALL SELECT 'style', value, count(*) FROM PlaceTag WHERE field = 'style' GROUP BY value;
`;

/** Counted here, because the chips are on the first screen and counting reads every place. */
export function writeFilterOptions(database) {
  database.exec(OPTIONS);
}
