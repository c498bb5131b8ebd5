import { keyOf, SOURCE } from '../../src/services/register/search/keys.js';
import { FIELD, lengthTerm } from '../../src/services/register/search/terms.js';
import { LONGEST_INDEXED_START } from '../../src/services/register/search/vocabulary.js';
import {
  indexedWords,
  isFiller,
  joinInitials,
  wordsOf,
} from '../../src/services/register/search/words.js';
import { itemsOf } from '../../src/utils/placeText.js';

// A term's first letter is its field, so each prefix is one longer than the start it serves.
const PREFIXES = Array.from({ length: LONGEST_INDEXED_START }, (_, index) => index + 2);

const SCHEMA = `
  -- Row ids are ranks, so the first rows that match are the best.
  CREATE VIRTUAL TABLE SearchIndex USING fts5(
    terms, content = '', detail = none, columnsize = 0, tokenize = ascii,
    prefix = '${PREFIXES.join(' ')}'
  );
  -- Small pages let a query leap through the places of a common word.
  INSERT INTO SearchIndex (SearchIndex, rank) VALUES ('pgsz', 490);
  CREATE TABLE SearchKey (
    key TEXT, placeRank INTEGER, source INTEGER, breaks INTEGER,
    PRIMARY KEY (key, placeRank, source, breaks)
  ) WITHOUT ROWID;
  CREATE TABLE SearchWord (word TEXT PRIMARY KEY, uses INTEGER NOT NULL) WITHOUT ROWID;
`;

const NAMES_A_STREET = /\d|\b(street|avenue|road|boulevard|ave|rd|blvd)\b|\w St\b/i;
const POSSESSIVE = /['’]s\b/gi;
const AFTERWORD = /\s*\([^)]*\)$/;

/** The lists of words by which a text can be typed from its start. */
function spellingsOf(text, source) {
  const isAddress = source === SOURCE.address;
  const words = indexedWords(text, { isAddress });
  const spellings = [words, joinInitials(words)];
  if (isAddress) return spellings;
  if (NAMES_A_STREET.test(text)) spellings.push(indexedWords(text, { isAddress: true }));
  if (words[0] === 'the') spellings.push(indexedWords(text.replace(/^\W*the/i, '')));
  return spellings;
}

function textsOf({ name, listedName, otherNames, address }) {
  // "(Additional Documentation)" would keep the listed name from ever being typed in full.
  const listed =
    listedName && (AFTERWORD.test(name) ? listedName : listedName.replace(AFTERWORD, ''));
  return [
    [name, SOURCE.name],
    [listedName, SOURCE.name],
    [listed !== listedName && listed, SOURCE.name],
    ...itemsOf(otherNames).map((otherName) => [otherName, SOURCE.otherName]),
    [address, SOURCE.address],
  ].filter(([text]) => text);
}

export function writeTextIndex(database, places) {
  database.exec(SCHEMA);
  const insertTerms = database.prepare('INSERT INTO SearchIndex (rowid, terms) VALUES (?, ?)');
  const insertKey = database.prepare('INSERT OR IGNORE INTO SearchKey VALUES (?, ?, ?, ?)');
  const insertWord = database.prepare('INSERT INTO SearchWord VALUES (?, ?)');
  const uses = new Map();

  for (const place of places) {
    const terms = new Set([lengthTerm(wordsOf(place.name))]);
    const vocabulary = new Set();
    const addTerms = (field, text, words) => {
      // "St. Patrick's" is found by "patrick" too.
      const owners = text.match(POSSESSIVE) ? indexedWords(text.replace(POSSESSIVE, '')) : [];
      for (const word of [...words, ...owners]) {
        if (!isFiller(word)) terms.add(field + word);
        vocabulary.add(word);
      }
      // A slip is made in a word as it is spelled, not as it is indexed.
      wordsOf(text).forEach((word) => vocabulary.add(word));
    };

    for (const [text, source] of textsOf(place)) {
      const spellings = spellingsOf(text, source).filter((words) => words.length > 0);
      for (const { key, breaks } of spellings.map(keyOf)) {
        insertKey.run(key, place.rank, source, breaks);
      }
      addTerms(source === SOURCE.address ? FIELD.address : FIELD.name, text, spellings.flat());
    }
    const locality = `${place.city} ${place.state}`;
    addTerms(FIELD.locality, locality, [...indexedWords(locality), place.stateCode.toLowerCase()]);
    indexedWords(place.county ?? '').forEach((word) => terms.add(FIELD.county + word));
    insertTerms.run(place.rank, [...terms].join(' '));
    vocabulary.forEach((word) => uses.set(word, (uses.get(word) ?? 0) + 1));
  }

  uses.forEach((count, word) => insertWord.run(word, count));
  database.exec("INSERT INTO SearchIndex (SearchIndex) VALUES ('optimize')");
}
