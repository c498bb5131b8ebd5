import { countOf, formatDate } from '../../utils/format.js';
import { localityOf } from '../place/placeText.js';
import { GUIDE_VIEWS, standingOf, STANDINGS, uncheckedIn } from './guideViews.js';
import { citationsOf, numberCitations, sectionsOf } from './layout.js';

export const TWO_REQUESTS =
  'A view takes two requests on your key: one to write it, and a smaller one to check its facts.';

/** "42 s", "3 min 5 s". */
export const formatWait = (seconds) =>
  `${seconds < 60 ? '' : `${Math.floor(seconds / 60)} min `}${seconds % 60} s`;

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
    case 'withheld':
      return 'The nomination was not read, since it could say where a withheld place is.';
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

const droppedNote = (dropped) =>
  dropped === 0
    ? 'No claims were dropped.'
    : `${countOf(dropped, 'claim')} failed the check against the sources and ${dropped === 1 ? 'was' : 'were'} dropped.`;

function emptyReplyMessage({ claims, dropped }) {
  if (claims.length > 0)
    return dropped > 0 ? 'No fact passed the check' : 'The model gave no facts';
  return dropped > 0 ? 'Nothing passed the check' : 'The model found nothing to say';
}

/** Why a reply is no view: it had nothing to say, or too little of it passed. */
export const emptyReplyFailure = (reply) => ({
  message: emptyReplyMessage(reply),
  reason: [
    nominationNote(reply.read),
    ...(reply.dropped > 0 ? [droppedNote(reply.dropped)] : []),
    'Try again, or choose another model in Settings.',
  ].join(' '),
});

function checkNote(report) {
  const unchecked = uncheckedIn(report).length;
  if (unchecked > 0) {
    return `Only the words of ${countOf(unchecked, 'statement')} were checked, not the meaning.`;
  }
  return report.claims.some(({ kind }) => kind === 'fact')
    ? 'Each fact’s quote was found in its source, and a second reading confirmed its meaning. The source itself can be wrong.'
    : 'Nothing here is stated as fact.';
}

/** How a report was made, by topic. */
export const provenanceNotes = (report) => ({
  nomination: nominationNote(report.read),
  photos: photoNote(report.read),
  check: checkNote(report),
  dropped: droppedNote(report.dropped),
  author: `Written by AI (${report.model}) on ${formatDate(report.createdAt)}.`,
});

/** A report to be read aloud. A listener sees no italics, so whatever is not a fact is announced. */
export function reportAsSpeech(view, report) {
  const spoken = (claim) =>
    standingOf(claim) === 'fact' ? claim.text : `${STANDINGS[standingOf(claim)]}: ${claim.text}`;
  return [
    `${GUIDE_VIEWS[view].title}.`,
    ...sectionsOf(report).flatMap(({ heading, claims }) => [
      ...(heading ? [`${heading}.`] : []),
      ...claims.map(spoken),
    ]),
  ].join('\n');
}

/** A report as plain text that keeps its kinds, quotes and citations. */
export function reportAsText(place, view, report) {
  const citations = numberCitations(report);
  const mark = (id) => `[${citations.get(id).number}]`;
  const marksOf = (claim) => citationsOf(claim, citations).map(({ id }) => mark(id));
  const claimText = (claim) =>
    [
      `${STANDINGS[standingOf(claim)]}: ${claim.text} ${marksOf(claim).join('')}`,
      ...claim.quotes.map((quote) => `    “${quote.text}” ${mark(quote.sourceId)}`),
    ].join('\n');
  return [
    `${place.name}, ${localityOf(place)}\n${GUIDE_VIEWS[view].title}`,
    ...sectionsOf(report).flatMap(({ heading, claims }) => [
      ...(heading ? [heading.toUpperCase()] : []),
      ...claims.map(claimText),
    ]),
    'SOURCES',
    [...citations.values()].map(({ id, title, url }) => `${mark(id)} ${title}: ${url}`).join('\n'),
    Object.values(provenanceNotes(report)).join(' '),
  ].join('\n\n');
}
