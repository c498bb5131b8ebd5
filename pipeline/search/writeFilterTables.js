import { IS_RARE_KIND } from '../../src/services/register/filters.js';

const TABLES = `
  CREATE TABLE FilterOption (filter TEXT NOT NULL, value TEXT, count INTEGER NOT NULL);
  INSERT INTO FilterOption
    SELECT 'landmark', NULL, count(*) FROM Place WHERE isLandmark GROUP BY isLandmark
    UNION ALL SELECT 'kind', kind, count(*) FROM Place GROUP BY kind
    UNION ALL SELECT 'style', value, count(*) FROM PlaceTag WHERE field = 'style' GROUP BY value;

  CREATE TABLE StateTally AS
    SELECT stateCode, state, kind, isLandmark, count(*) AS count FROM Place GROUP BY 1, 3, 4;

  -- A blank county stands for the places that have none.
  CREATE TABLE CountyCount (
    stateCode TEXT, county TEXT COLLATE NOCASE, count INTEGER NOT NULL, PRIMARY KEY (stateCode, county)
  ) WITHOUT ROWID;
  INSERT INTO CountyCount
    SELECT stateCode, ifnull(county, '') COLLATE NOCASE, count(*) FROM Place GROUP BY 1, 2;

  CREATE INDEX PlaceByRareKind ON Place (kind) WHERE ${IS_RARE_KIND};
  CREATE INDEX PlaceByLandmark ON Place (isLandmark) WHERE isLandmark = 1;
`;

/** The chips and their counts are on the first screen, which must not read every place. */
export function writeFilterTables(database) {
  database.exec(TABLES);
}
