/** The items of a list written with commas or line breaks between them. */
export const phraseList = (text) => text.trim().split(/\s*[,\n]\s*/);

/** Lines such as "new york: nyc, big apple", as a map from "nyc" to all that it stands for. */
export function phraseTable(text) {
  const table = new Map();
  for (const line of text.trim().split(/\s*\n\s*/)) {
    const [meaning, phrases] = line.split(': ');
    for (const phrase of phraseList(phrases)) {
      table.set(phrase, [...(table.get(phrase) ?? []), meaning]);
    }
  }
  return table;
}

/**
 * Entries such as "Mills: mill", each followed by more deeply indented lists of its own such as
 * "named: mill, gristmill", as `{ title, asked: ['mill'], named: ['mill', 'gristmill'] }`.
 */
export const entryTable = (text) =>
  text
    .trim()
    .split(/\n {2}(?=\S)/)
    .map((entry) => {
      const [[title, asked], ...lists] = entry
        .split(/\n {4}(?=\S)/)
        .map((list) => list.split(': '));
      return Object.fromEntries([
        ['title', title],
        ...[['asked', asked], ...lists].map(([name, items]) => [name, phraseList(items)]),
      ]);
    });
