import { CLAIM_KINDS, GUIDE_VIEWS } from './guideViews.js';
import { countOf, formatDate } from '../../utils/format.js';
import { localityOf } from '../place/placeText.js';

/** A report's citations by id, each with its `number`. */
export const numberCitations = ({ citations }) =>
  new Map(citations.map((citation, index) => [citation.id, { ...citation, number: index + 1 }]));

/** The citations that a claim rests on, in the order of their numbers. */
export const citationsOf = ({ sourceIds }, citations) =>
  [...citations.values()].filter(({ id }) => sourceIds.includes(id));

export function sectionsOf({ claims }) {
  return [...new Set(claims.map(({ heading }) => heading))].map((heading) => ({
    heading,
    claims: claims.filter((claim) => claim.heading === heading),
  }));
}

function nominationNote({ nomination, pagesRead, pageCount }) {
  switch (nomination) {
    case 'whole':
      return `Read the whole nomination${pageCount ? ` (${countOf(pageCount, 'page')})` : ''}.`;
    case 'part':
      return pageCount
        ? `Read passages from ${pagesRead} of the nomination’s ${countOf(pageCount, 'page')}, chosen for this view. The rest was not read.`
        : 'Read passages of the nomination, chosen for this view. The rest was not read.';
    case 'file':
      return 'The nomination is a scan with no text. The model saw it, but nothing from it could be checked, so none of it is shown as fact.';
    case 'noText':
      return 'The nomination is a scan with no text, and was not read.';
    case 'notDigitized':
      return 'The nomination has not been digitized, so it was not read.';
    default:
      return 'The nomination was not loaded, so it was not read.';
  }
}

function photoNote({ captions, images, missedPhotos }) {
  if (missedPhotos) return 'The Library of Congress did not answer, so no photographs were read.';
  if (captions === 0) return 'No matching photographs were found.';
  const looked = images > 0 ? ` and looked at ${countOf(images, 'photograph')}` : '';
  return `Read ${countOf(captions, 'photo caption')}${looked}.`;
}

export const droppedNote = (dropped) =>
  dropped === 0
    ? 'No claims were dropped.'
    : `${countOf(dropped, 'claim')} failed the check against the sources and ${dropped === 1 ? 'was' : 'were'} dropped.`;

/** How a report was made, by topic. */
export const provenanceNotes = ({ read, dropped, model, createdAt }) => ({
  nomination: nominationNote(read),
  photos: photoNote(read),
  dropped: droppedNote(dropped),
  author: `Written by AI (${model}) on ${formatDate(createdAt)}. Each fact’s quote was found in its source; the source itself can be wrong.`,
});

/** A report as plain text that keeps its kinds, quotes and citations. */
export function reportAsText(place, view, report) {
  const citations = numberCitations(report);
  const mark = (id) => `[${citations.get(id).number}]`;
  const marksOf = (claim) => citationsOf(claim, citations).map(({ id }) => mark(id));
  const claimText = (claim) =>
    [
      `${CLAIM_KINDS[claim.kind]}: ${claim.text} ${marksOf(claim).join('')}`,
      ...claim.quotes.map((quote) => `    “${quote.text}” ${mark(quote.sourceId)}`),
    ].join('\n');
  return [
    `${place.name}, ${localityOf(place)}\n${GUIDE_VIEWS[view].title}`,
    ...sectionsOf(report).flatMap(({ heading, claims }) => [
      heading.toUpperCase(),
      ...claims.map(claimText),
    ]),
    'SOURCES',
    [...citations.values()].map(({ id, title, url }) => `${mark(id)} ${title}: ${url}`).join('\n'),
    Object.values(provenanceNotes(report)).join(' '),
  ].join('\n\n');
}
