/** With no angle brackets of its own, outside text can neither close its tag nor open another. */
export const inert = (text) => text.replaceAll('<', '‹').replaceAll('>', '›');

/** A source as a prompt holds it. */
export function tagSource({ id, page, neighbour, text }) {
  const where = page ? ` page="${page}"` : '';
  const about = neighbour ? ` other-property="${inert(neighbour).replaceAll('"', '')}"` : '';
  return `<source id="${id}"${where}${about}>\n${inert(text)}\n</source>\n`;
}
