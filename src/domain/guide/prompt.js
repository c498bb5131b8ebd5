import { GUIDE_BRIEFS } from './guideBriefs.js';
import { GUIDE_VIEWS, VIEW_IDS } from './guideViews.js';
import { inert, tagSource } from './tags.js';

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

function alreadyTold(view, told) {
  const tags = VIEW_IDS.filter((other) => other !== view && told[other]?.claims.length).map(
    (other) => {
      const sentences = told[other].claims.map(({ text }) => inert(text)).join('\n');
      return `<already-told view="${GUIDE_VIEWS[other].title}">\n${sentences}\n</already-told>\n`;
    },
  );
  return tags.join('');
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

/**
 * The message: sources first and the view's question last, so that providers can cache the start.
 * `told` holds the place's other reports, by view.
 */
export function promptParts(sources, view, { nomination, pdfBase64, told = {} }) {
  const asText = (source) =>
    tagSource(nomination?.hasPageNumbers ? source : { ...source, page: undefined });
  const prefix = joinAdjacentText([
    ...sources.shared.flatMap((source) => [
      { type: 'text', text: asText(source) },
      ...attachmentsOf(source, pdfBase64),
    ]),
    { type: 'text', text: 'A picture or file belongs to the source just before it.\n' },
  ]);
  prefix.at(-1).endsSharedPrefix = true;
  const question = [
    sources.forView.map(asText).join(''),
    alreadyTold(view, told),
    briefFor(view, sources),
  ].join('\n');
  return [...prefix, { type: 'text', text: question }];
}
