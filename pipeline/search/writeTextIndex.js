import { entryId, FIELD, plainName } from '../../src/domain/search/indexTerms.js';
import { keyOf } from '../../src/domain/search/keys.js';
import { SPELLINGS } from '../../src/domain/search/words.js';
import { LONGEST_INDEXED_START } from '../../src/services/register/search/readQuery.js';
import { architectPhrases } from './architectPhrases.js';
import { findTopics } from './findTopics.js';
import { placeTexts } from './placeTexts.js';
import { regionPhrases } from './regionPhrases.js';
import { writePhrases } from './writePhrases.js';

// A term's first letter is its field, so each prefix is one longer than the start it serves.
const PREFIXES = Array.from({ length: LONGEST_INDEXED_START }, (_, index) => index + 2);

const SCHEMA = `
  -- Row ids are entry ids, so the first rows that match are the best known.
  CREATE VIRTUAL TABLE SearchIndex USING fts5(
    terms, content = '', detail = none, columnsize = 0, tokenize = ascii,
    prefix = '${PREFIXES.join(' ')}'
  );
  -- Small pages let a query leap through the places of a common word.
  INSERT INTO SearchIndex (SearchIndex, rank) VALUES ('pgsz', 490);
  -- The whole index is made in memory and written once.
  INSERT INTO SearchIndex (SearchIndex, rank) VALUES ('hashsize', 200000000);
  CREATE TABLE SearchKey (
    key TEXT, entry INTEGER, isOwn INTEGER NOT NULL, PRIMARY KEY (key, entry)
  ) WITHOUT ROWID;
  CREATE TABLE SearchWord (
    word TEXT PRIMARY KEY, uses INTEGER NOT NULL, fields TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE SearchText (
    placeRank INTEGER PRIMARY KEY,
    words TEXT,       -- the name, unless plainName gives it
    otherWords TEXT,  -- other names, with "|" between them
    addressWords TEXT,
    architectWords TEXT,
    aboutWords TEXT,
    aliases TEXT      -- as shown, with "; " between them
  );
`;

const wordsByField = ({ place, name, otherNames, address, about, architect, locality, county }) => [
  [FIELD.name, name.concat(...otherNames)],
  [FIELD.other, address.concat(about, architect, locality, place.stateCode.toLowerCase())],
  [FIELD.architect, architect],
  [FIELD.county, county],
];

function writeTerms(database, texts, topicTerms) {
  const insertTerms = database.prepare('INSERT INTO SearchIndex (rowid, terms) VALUES (?, ?)');
  const insertWord = database.prepare('INSERT OR IGNORE INTO SearchWord VALUES (?, ?, ?)');
  const vocabulary = new Map();
  texts.forEach((text, index) => {
    const terms = [...topicTerms[index]];
    for (const [field, words] of wordsByField(text)) {
      for (const word of words) {
        terms.push(field + word);
        let entry = vocabulary.get(word);
        if (!entry) vocabulary.set(word, (entry = { uses: 0, fields: '', lastUser: null }));
        if (!entry.fields.includes(field)) entry.fields += field;
        // A county counts only where it is called one, so it makes no word commoner.
        if (entry.lastUser !== text && (field !== FIELD.county || entry.uses === 0))
          entry.uses += 1;
        entry.lastUser = text;
      }
    }
    insertTerms.run(text.entry, terms.join(' '));
  });
  vocabulary.forEach(({ uses, fields }, word) => insertWord.run(word, uses, fields));
  // A slip is made in a word as it is spelled, not as it is stored.
  for (const word of SPELLINGS) insertWord.run(word, 0, '');
  database.exec("INSERT INTO SearchIndex (SearchIndex) VALUES ('optimize')");
}

function writeTexts(database, texts) {
  const insertKey = database.prepare('INSERT OR IGNORE INTO SearchKey VALUES (?, ?, ?)');
  const insertText = database.prepare('INSERT INTO SearchText VALUES (?, ?, ?, ?, ?, ?, ?)');
  for (const {
    place,
    entry,
    name,
    listed,
    otherNames,
    address,
    about,
    architect,
    aliases,
  } of texts) {
    for (const words of [name, listed].filter(Boolean)) insertKey.run(keyOf(words), entry, 1);
    for (const words of otherNames) insertKey.run(keyOf(words), entry, 0);
    const columns = [
      name.join(' ') === plainName(place.name) ? '' : name.join(' '),
      otherNames.map((words) => words.join(' ')).join('|'),
      address.join(' '),
      architect.join(' '),
      about.join(' '),
      aliases.join('; '),
    ];
    if (columns.some(Boolean)) insertText.run(place.rank, ...columns.map((text) => text || null));
  }
}

export function writeTextIndex(database, places) {
  database.exec(SCHEMA);
  // FTS is quickest to fill in the order of its row ids.
  const texts = placeTexts(places)
    .map((text) => Object.assign(text, { entry: entryId(text.place.rank, text.fame) }))
    .sort((a, b) => a.entry - b.entry);
  const topics = findTopics(texts);
  writeTerms(database, texts, topics.terms);
  writeTexts(database, texts);
  writePhrases(database, [...regionPhrases(places), ...topics.phrases, ...architectPhrases(texts)]);
}
