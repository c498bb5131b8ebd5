import { keyOf, SOURCE } from '../../src/services/register/search/keys.js';
import { FIELD, lengthTerm } from '../../src/services/register/search/terms.js';
import { LONGEST_INDEXED_START } from '../../src/services/register/search/vocabulary.js';
import { indexedWords, isFiller, joinInitials, wordsOf } from '../../src/domain/search/words.js';
import { itemsOf } from '../../src/domain/place/placeText.js';
import { memoize } from '../collections.js';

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
  if (words.length === 0) return [];
  const joined = joinInitials(words);
  const spellings = joined.length < words.length ? [words, joined] : [words];
  if (isAddress) return spellings;
  if (NAMES_A_STREET.test(text)) spellings.push(indexedWords(text, { isAddress: true }));
  if (words[0] === 'the' && words.length > 1)
    spellings.push(indexedWords(text.replace(/^\W*the/i, '')));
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

/** What a text adds to the index: its `terms` in a field, and its words for the `vocabulary`. */
function entriesOf(field, text, words) {
  // "St. Patrick's" is found by "patrick" too.
  const owners = text.match(POSSESSIVE) ? indexedWords(text.replace(POSSESSIVE, '')) : [];
  const all = words.concat(owners);
  return {
    terms: all.filter((word) => !isFiller(word)).map((word) => field + word),
    // A slip is made in a word as it is spelled, not as it is indexed.
    vocabulary: all.concat(wordsOf(text)),
  };
}

export function writeTextIndex(database, places) {
  database.exec(SCHEMA);
  const insertTerms = database.prepare('INSERT INTO SearchIndex (rowid, terms) VALUES (?, ?)');
  const insertKey = database.prepare('INSERT OR IGNORE INTO SearchKey VALUES (?, ?, ?, ?)');
  const insertWord = database.prepare('INSERT INTO SearchWord VALUES (?, ?)');
  const localityEntries = memoize((text) => entriesOf(FIELD.locality, text, indexedWords(text)));
  const countyTerms = memoize((text) => indexedWords(text).map((word) => FIELD.county + word));
  const uses = new Map();

  for (const place of places) {
    const stateCode = place.stateCode.toLowerCase();
    const terms = new Set(countyTerms(place.county ?? ''));
    terms.add(lengthTerm(wordsOf(place.name))).add(FIELD.locality + stateCode);
    const vocabulary = new Set([stateCode]);
    const add = (entries) => {
      for (const term of entries.terms) terms.add(term);
      for (const word of entries.vocabulary) vocabulary.add(word);
    };

    for (const [text, source] of textsOf(place)) {
      const spellings = spellingsOf(text, source);
      for (const { key, breaks } of spellings.map(keyOf)) {
        insertKey.run(key, place.rank, source, breaks);
      }
      const field = source === SOURCE.address ? FIELD.address : FIELD.name;
      add(entriesOf(field, text, [].concat(...spellings)));
    }
    add(localityEntries(`${place.city} ${place.state}`));
    insertTerms.run(place.rank, [...terms].join(' '));
    for (const word of vocabulary) uses.set(word, (uses.get(word) ?? 0) + 1);
  }

  uses.forEach((count, word) => insertWord.run(word, count));
  database.exec("INSERT INTO SearchIndex (SearchIndex) VALUES ('optimize')");
}
