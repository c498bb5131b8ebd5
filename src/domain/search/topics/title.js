import { STATE_NAMES } from '../../../data/states.js';

const capitalized = (text) => text[0].toUpperCase() + text.slice(1);
const lowered = (title) => title[0].toLowerCase() + title.slice(1);

/** "Maine", "Portland, Maine" or "Cape Cod". */
const regionTitle = ({ kind, title, stateCode }) =>
  kind === 'town' || kind === 'county' ? `${title}, ${STATE_NAMES[stateCode]}` : title;

/** "Greek Revival churches in Alabama", "Houses by Frank Lloyd Wright near you". */
export function topicTitle(typed, { facets, free, region, isAround, isNearMe }) {
  const titlesOf = (kind) => facets.filter((each) => each.kind === kind).map(({ title }) => title);
  const [themes, types, architects] = ['theme', 'type', 'architect'].map(titlesOf);
  const before = [...titlesOf('style'), ...free.map((at) => capitalized(typed[at]))];
  const things = types.length > 0 ? types.map(lowered).join(' and ') : 'places';
  const isThemeAlone = themes.length > 0 && facets.length === themes.length && free.length === 0;
  const subject = isThemeAlone
    ? themes.join(', ')
    : [themes.length > 0 && `${themes.join(', ')}:`, ...before, things].filter(Boolean).join(' ');
  return [
    capitalized(subject),
    architects.length > 0 && `by ${architects.join(' and ')}`,
    region && `${isAround ? 'near' : 'in'} ${regionTitle(region)}`,
    isNearMe && 'near you',
  ]
    .filter(Boolean)
    .join(' ');
}
