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
