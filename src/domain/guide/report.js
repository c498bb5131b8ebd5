import { evidenceFor } from './evidence.js';
import { GUIDE_VIEWS } from './guideViews.js';
import { recordPageUrl } from '../place/recordLinks.js';

/** What a chip stands for. Its link is built from what the app loaded, never from the reply. */
function citationOf({ type, page, photo }, place, nomination) {
  if (type === 'record') {
    return { id: 'record', title: 'National Register record', url: recordPageUrl(place) };
  }
  if (type === 'photo') {
    const title = `Library of Congress photograph: ${photo.title}`;
    return { id: `photo-${photo.id}`, title, url: photo.sourcePageUrl };
  }
  if (type === 'passage' && nomination.hasPageNumbers) {
    const url = `${nomination.fileUrl}#page=${page}`;
    return { id: `page-${page}`, title: `Nomination, page ${page}`, url };
  }
  return { id: 'nomination', title: 'Nomination', url: nomination.fileUrl ?? recordPageUrl(place) };
}

function describeReading({ supplied, isPartial, nomination }) {
  const ofType = (wanted) => supplied.filter(({ type }) => type === wanted);
  const pagesRead = new Set(ofType('passage').map(({ page }) => page)).size;
  const extent = isPartial ? 'part' : 'whole';
  return {
    nomination: ofType('file').length > 0 ? 'file' : pagesRead > 0 ? extent : nomination?.status,
    ...(nomination?.hasPageNumbers && { pagesRead, pageCount: nomination.pages.length }),
    captions: ofType('photo').length,
    images: ofType('photo').filter(({ photo }) => photo.image).length,
  };
}

/**
 * Claims that passed the exact checks as a report: `claims` under their headings, `citations`, how
 * many claims were `dropped`, what was `read`, and the `passages` that its second reading needs.
 */
export function assembleReport({ kept, dropped }, context) {
  const { headings } = GUIDE_VIEWS[context.view];
  const citations = new Map();
  const cite = (source) => {
    const citation = citationOf(source, context.place, context.nomination);
    citations.set(citation.id, citation);
    return citation.id;
  };
  const claims = kept
    .map((claim) => ({ ...claim, section: Math.min(Math.max(claim.section, 1), headings.length) }))
    .sort((a, b) => a.section - b.section)
    .map(({ text, kind, section, sources, quotes }) => ({
      text,
      kind,
      heading: headings[section - 1],
      ...(kind === 'fact' && { passageIds: sources.map(({ id }) => id) }),
      sourceIds: [...new Set(sources.map(cite))],
      quotes: quotes.map(({ source, text: words }) => ({
        text: words,
        sourceId: cite(source),
        page: source.page,
      })),
    }));
  return {
    claims,
    citations: [...citations.values()],
    dropped,
    read: describeReading(context),
    passages: evidenceFor(kept.filter(({ kind }) => kind === 'fact')),
  };
}
