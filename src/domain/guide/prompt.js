import { GUIDE_BRIEFS } from './guideBriefs.js';
import { GUIDE_VIEWS } from './guideViews.js';

// With no angle brackets of its own, a source can neither close its tag nor open another.
const inert = (text) => text.replaceAll('<', '‹').replaceAll('>', '›');

function tagged({ id, page, neighbour, text }, hasPageNumbers) {
  const where = page && hasPageNumbers ? ` page="${page}"` : '';
  const about = neighbour ? ` other-property="${inert(neighbour).replaceAll('"', '')}"` : '';
  return `<source id="${id}"${where}${about}>\n${inert(text)}\n</source>\n`;
}

function attachmentsOf({ type, photo }, pdfBase64) {
  if (type === 'file') return [{ type: 'pdf', base64: pdfBase64 }];
  return photo?.image ? [{ type: 'image', ...photo.image }] : [];
}

function joinAdjacentText(parts) {
  const joined = [];
  for (const part of parts) {
    const last = joined.at(-1);
    if (part.type === 'text' && last?.type === 'text') last.text += part.text;
    else joined.push(part);
  }
  return joined;
}

function coverageNote({ shared, isPartial }) {
  if (isPartial) return 'You have a selection from a longer nomination.';
  return shared.some(({ type }) => type === 'passage' || type === 'file')
    ? 'You have the whole nomination file.'
    : 'You have no nomination, so keep this very short and do not guess at what it says.';
}

function briefFor(view, sources) {
  const { title, headings } = GUIDE_VIEWS[view];
  const { ask, sections } = GUIDE_BRIEFS[view];
  return [
    `Write "${title}" for the place in source R. ${coverageNote(sources)}`,
    ask,
    'Give each claim the number of its section, and skip a section that you have nothing for.',
    ...sections.map((section, index) => `${index + 1}. ${headings[index]}. ${section}`),
  ].join('\n');
}

/** The message: sources first and the view's question last, so that providers can cache the start. */
export function promptParts(sources, view, { nomination, pdfBase64 }) {
  const asText = (source) => tagged(source, nomination?.hasPageNumbers);
  const prefix = joinAdjacentText([
    ...sources.shared.flatMap((source) => [
      { type: 'text', text: asText(source) },
      ...attachmentsOf(source, pdfBase64),
    ]),
    { type: 'text', text: 'A picture or file belongs to the source just before it.\n' },
  ]);
  prefix.at(-1).endsSharedPrefix = true;
  const question = `${sources.forView.map(asText).join('')}\n${briefFor(view, sources)}`;
  return [...prefix, { type: 'text', text: question }];
}
