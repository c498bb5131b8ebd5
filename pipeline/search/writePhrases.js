import { codeKey } from '../../src/domain/search/phrases.js';
import { foldedWords, phraseKey } from '../../src/domain/search/words.js';
import { IS_LARGE_REGION } from '../../src/services/register/search/phrases.js';

const SCHEMA = `
  CREATE TABLE SearchPhrase (
    phrase TEXT, kind TEXT, stateCode TEXT, title TEXT NOT NULL, count INTEGER NOT NULL,
    lat INTEGER, lon INTEGER,  -- thousandths of a degree
    reach INTEGER,             -- kilometres
    members TEXT,              -- a topic's FTS expression, or a region's counties or states as JSON
    PRIMARY KEY (phrase, kind, stateCode)
  ) WITHOUT ROWID;
  CREATE INDEX LargeRegion ON SearchPhrase (phrase) WHERE ${IS_LARGE_REGION};
`;

const rounded = (value, scale = 1) => (value === undefined ? null : Math.round(value * scale));

/** Of two phrases that read the same, are of one kind and are in one state, the first is kept. */
export function writePhrases(database, phrases) {
  database.exec(SCHEMA);
  const insert = database.prepare(
    'INSERT OR IGNORE INTO SearchPhrase VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)',
  );
  for (const {
    phrase,
    code,
    kind,
    stateCode = '',
    title,
    count,
    lat,
    lon,
    reach,
    members,
  } of phrases) {
    const key = code ? codeKey(code) : phraseKey(foldedWords(phrase));
    const extent = [rounded(lat, 1000), rounded(lon, 1000), rounded(reach)];
    insert.run(key, kind, stateCode, title, count, ...extent, members ?? null);
  }
}
