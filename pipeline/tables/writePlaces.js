import { STATE_NAMES } from '../../src/data/states.js';
import { itemsOf } from '../../src/domain/place/placeText.js';
import { DETAIL_FIELDS } from '../places/details.js';
import { learnFame } from '../search/fame.js';
import { ARCHIVES_LINK, ARTICLE_LINK } from './shortLinks.js';
import { writeSummaries } from './writeSummaries.js';

// What repeats from row to row is stored short and spelled out by a generated column.
const generated = (sql) => `TEXT GENERATED ALWAYS AS (${sql}) VIRTUAL`;
const stateCases = Object.entries(STATE_NAMES).map(
  ([code, name]) => `WHEN '${code}' THEN '${name}'`,
);
const STATE = generated(`CASE stateCode ${stateCases.join(' ')} END`);
const detailCases = DETAIL_FIELDS.map(
  (field, bit) => `iif(detailsBits & ${1 << bit}, '; ${field}', '')`,
);

const SCHEMA = `
  CREATE TABLE Place (
    rank INTEGER PRIMARY KEY,  -- from 1: landmarks first, then shorter names
    id TEXT NOT NULL UNIQUE,
    refNumber ${generated('id')},
    name TEXT NOT NULL,        -- as shown: "Mark Twain House"
    listedName TEXT,           -- as listed, where that differs: "Twain, Mark, House"
    otherNames TEXT,
    distinction TEXT,          -- what tells it from others of its name in its town
    kind TEXT NOT NULL,
    layer ${generated("iif(isDistrict, 'district', 'individual')")},
    isDistrict INTEGER NOT NULL,
    state ${STATE},
    stateCode TEXT NOT NULL,
    county TEXT,
    city TEXT NOT NULL,        -- blank for no town or several
    isVicinity INTEGER NOT NULL,
    address TEXT,
    lat REAL,
    lon REAL,
    gap TEXT,                  -- why there is no pin or outline: see pipeline/report.js
    listedDate TEXT,
    isLandmark INTEGER NOT NULL,
    landmarkDate TEXT,
    fame INTEGER NOT NULL,     -- how well known it is likely to be; see fame.js
    architect TEXT,
    style TEXT,
    period TEXT,
    yearBuilt INTEGER,
    significance TEXT,
    acreage REAL,
    parkName TEXT,
    nominationLink TEXT,
    nominationUrl ${generated(ARCHIVES_LINK.expand('nominationLink'))},
    detailsLink TEXT,          -- the source of the fields named in detailsFields
    detailsUrl ${generated(ARTICLE_LINK.expand('detailsLink'))},
    detailsBits INTEGER,       -- which of architect, style and yearBuilt are not the federal record
    detailsFields ${generated(`nullif(substr(${detailCases.join(' || ')}, 3), '')`)},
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

  -- A state's own total has no city; a blank city is "Multiple/unspecified".
  CREATE TABLE RegionCount (state ${STATE}, stateCode TEXT NOT NULL, city TEXT, count INTEGER NOT NULL);
  INSERT INTO RegionCount SELECT stateCode, NULL, count(*) FROM Place GROUP BY stateCode;
  INSERT INTO RegionCount SELECT stateCode, city, count(*) FROM Place GROUP BY stateCode, city;
  CREATE INDEX RegionCountByState ON RegionCount (stateCode);
`;

const TAG_FIELDS = ['style', 'architect'];

const STORED = {
  isDistrict: ({ isDistrict }) => Number(isDistrict),
  isVicinity: ({ isVicinity }) => Number(isVicinity),
  isLandmark: ({ isLandmark }) => Number(isLandmark),
  nominationLink: ({ nominationUrl }) => ARCHIVES_LINK.shorten(nominationUrl),
  detailsLink: ({ detailsUrl, name }) => ARTICLE_LINK.shorten(detailsUrl, name),
  detailsBits: ({ detailsFields }) =>
    detailsFields?.reduce((bits, field) => bits | (1 << DETAIL_FIELDS.indexOf(field)), 0),
  boundary: ({ boundary }) => boundary && JSON.stringify(boundary),
};

export function writePlaces(database, { places }) {
  database.exec(SCHEMA);
  const columns = database.pragma('table_info(Place)').map(({ name }) => name);
  const insertPlace = database.prepare(
    `INSERT INTO Place (${columns}) VALUES (${columns.map(() => '?')})`,
  );
  const stored = { ...STORED, fame: learnFame(places) };
  const readers = columns.map((column) => stored[column] ?? ((place) => place[column]));
  const insertTag = database.prepare('INSERT OR IGNORE INTO PlaceTag VALUES (?, ?, ?)');

  for (const place of places) {
    insertPlace.run(readers.map((read) => read(place) ?? null));
    for (const field of TAG_FIELDS) {
      itemsOf(place[field]).forEach((value) => insertTag.run(field, value, place.rank));
    }
  }
  database.exec(DERIVED);
  writeSummaries(database, places);
}
