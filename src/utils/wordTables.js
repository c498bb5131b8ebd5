// Tables of words are written as plain text, which is easier to read than a list of strings.

export const wordList = (text) => text.trim().split(/\s+/);
export const wordSet = (text) => new Set(wordList(text));

/** `{ house: 'home cottage' }` as a map from "home" and "cottage" to "house". */
export const standardWords = (table) =>
  new Map(
    Object.entries(table).flatMap(([word, others]) =>
      wordList(others).map((other) => [other, word]),
    ),
  );
