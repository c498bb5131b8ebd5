import { firstSentence } from './firstSentence.js';
import { placeSentence } from './placeSentence.js';
import { isWikipedia } from './wikipedia.js';

// About what fits a phone's first screen with the actions in view beneath it.
const LEAD_LENGTH = 400;
const LEAST_WORTH_HIDING = 100;

export const siteCreditOf = (url) =>
  isWikipedia(url) ? 'Wikipedia contributors (CC BY-SA)' : new URL(url).hostname;

/** The nomination of an amendment to a withheld place may well say where that place is. */
export const mayQuoteNomination = ({ gap }) => gap !== 'concealed';

function creditOf({ source, page, url }) {
  if (source === 'nomination') return `From the nomination${page ? `, page ${page}` : ''}`;
  if (url) return `From ${siteCreditOf(url)}`;
  return 'Supplied with this copy of the register; not the federal record';
}

/** As many whole sentences as fit the first screen, and always one. */
function leadOf(text) {
  let lead = firstSentence(text);
  while (text.length - lead.length > LEAST_WORTH_HIDING) {
    const next = firstSentence(text.slice(lead.length));
    const end = text.indexOf(next, lead.length) + next.length;
    if (end > LEAD_LENGTH || !next) return lead;
    lead = text.slice(0, end);
  }
  return text;
}

/**
 * Why a place matters, as `{ text, lead, source, credit, url }`: its nomination's `opening`, else
 * its bundled `summary`, else a sentence made from the 'record', which needs no credit.
 */
export function storyOf(place, { opening, summary }) {
  const told =
    opening && mayQuoteNomination(place) ? { ...opening, source: 'nomination' } : summary;
  if (told) return { ...told, lead: leadOf(told.text), credit: creditOf(told) };
  const text = placeSentence(place);
  return { text, lead: text, source: 'record' };
}
