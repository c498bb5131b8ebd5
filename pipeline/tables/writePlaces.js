import { itemsOf } from '../../src/utils/placeText.js';

// Nearly every details link starts so, and leaving it out saves a megabyte.
const WIKIPEDIA = 'https://en.wikipedia.org/wiki/';

const SCHEMA = `
  CREATE TABLE Place (
    rank INTEGER PRIMARY KEY,  -- from 1: landmarks first, then shorter names
    id TEXT NOT NULL UNIQUE,
    refNumber TEXT GENERATED ALWAYS AS (id) VIRTUAL,
    name TEXT NOT NULL,        -- as shown: "Mark Twain House"
    listedName TEXT,           -- as listed, where that differs: "Twain, Mark, House"
    otherNames TEXT,
    kind TEXT NOT NULL,
    layer TEXT GENERATED ALWAYS AS (iif(isDistrict, 'district', 'individual')) VIRTUAL,
    isDistrict INTEGER NOT NULL,
    state TEXT NOT NULL,
    stateCode TEXT NOT NULL,
    county TEXT,
    city TEXT NOT NULL,        -- blank for no town or several
    isVicinity INTEGER NOT NULL,
    address TEXT,
    lat REAL,
    lon REAL,
    listedDate TEXT,
    isLandmark INTEGER NOT NULL,
    landmarkDate TEXT,
    architect TEXT,
    style TEXT,
    period TEXT,
    yearBuilt INTEGER,
    significance TEXT,
    acreage REAL,
    parkName TEXT,
    nominationUrl TEXT,
    detailsPage TEXT,          -- the source of the fields named in detailsFields
    detailsUrl TEXT GENERATED ALWAYS AS
      (iif(substr(detailsPage, 1, 8) = 'https://', '', '${WIKIPEDIA}') || detailsPage) VIRTUAL,
    detailsFields TEXT,        -- which of architect, style and yearBuilt are not the federal record
    boundary TEXT              -- GeoJSON; districts only
  );
  CREATE TABLE PlaceTag (
    field TEXT NOT NULL,       -- 'style' or 'architect'
    value TEXT NOT NULL,
    placeRank INTEGER NOT NULL,
    PRIMARY KEY (field, value, placeRank)
  ) WITHOUT ROWID;
`;

const DERIVED = `
  CREATE INDEX PlaceByTown ON Place (stateCode, city);
  CREATE INDEX PlaceByPosition ON Place (lat, lon) WHERE lat IS NOT NULL;

  -- A state's own total has no city; a blank city is "Multiple/unspecified".
  CREATE TABLE RegionCount (state TEXT NOT NULL, stateCode TEXT NOT NULL, city TEXT, count INTEGER NOT NULL);
  INSERT INTO RegionCount SELECT state, stateCode, NULL, count(*) FROM Place GROUP BY stateCode;
  INSERT INTO RegionCount SELECT state, stateCode, city, count(*) FROM Place GROUP BY stateCode, city;
  CREATE INDEX RegionCountByCity ON RegionCount (city);
`;

const TAG_FIELDS = ['style', 'architect'];

function toSqlValue(place, column) {
  if (column === 'detailsPage') return place.detailsUrl?.replace(WIKIPEDIA, '') ?? null;
  const value = place[column];
  if (typeof value === 'boolean') return Number(value);
  return value && typeof value === 'object' ? JSON.stringify(value) : (value ?? null);
}

export function writePlaces(database, { places }) {
  database.exec(SCHEMA);
  const columns = database.pragma('table_info(Place)').map(({ name }) => name);
  const insertPlace = database.prepare(
    `INSERT INTO Place (${columns}) VALUES (${columns.map(() => '?')})`,
  );
  const insertTag = database.prepare('INSERT OR IGNORE INTO PlaceTag VALUES (?, ?, ?)');

  for (const place of places) {
    insertPlace.run(columns.map((column) => toSqlValue(place, column)));
    for (const field of TAG_FIELDS) {
      itemsOf(place[field]).forEach((value) => insertTag.run(field, value, place.rank));
    }
  }
  database.exec(DERIVED);
}
