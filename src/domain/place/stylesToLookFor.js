import { foldText } from '../../utils/fold.js';
import { STYLE_NOTES } from './styleNotes.js';

const MOST_NOTES = 3;

/** The Park Service's names for a style, and other common ones. */
const OTHER_NAMES = {
  Bungalow: ['California bungalow'],
  'Chicago School': ['Chicago', 'Commercial'],
  Colonial: ['Postmedieval English'],
  'Colonial Revival': ['Georgian Revival'],
  Craftsman: ['American Craftsman'],
  Federal: ['Adam', 'Adamesque'],
  'Gothic Revival': ['Gothic', 'Late Gothic Revival', 'High Victorian Gothic', 'Collegiate Gothic'],
  Italianate: ['Italian Villa'],
  'Mission Revival': ['Mission'],
  Modern: ['Modern Movement', 'Mid-century modern'],
  Neoclassical: ['Classical Revival', 'Early Classical Revival', 'Neoclassical Revival'],
  'Prairie School': ['Prairie'],
  'Renaissance Revival': ['Renaissance', 'Italian Renaissance', 'Second Renaissance Revival'],
  'Romanesque Revival': ['Romanesque'],
  'Spanish Colonial Revival': ['Spanish Revival'],
  'Streamline Moderne': ['Moderne', 'Art Moderne'],
  'Truss bridge': ['Truss'],
  'Tudor Revival': ['Tudor', 'Jacobethan'],
  Victorian: ['Late Victorian'],
};

const keyOf = (name) => foldText(name).replace(/^other | style$| /g, '');

const STYLE_BY_KEY = new Map(
  Object.keys(STYLE_NOTES).flatMap((style) =>
    [style, ...(OTHER_NAMES[style] ?? [])].map((name) => [keyOf(name), style]),
  ),
);

/** `{ style, note }` for the first of a place's styles that have one. "Bungalow/Craftsman" is two. */
export function stylesToLookFor(place) {
  const styles = (place.style ?? '').split(/[;/]/).map((name) => STYLE_BY_KEY.get(keyOf(name)));
  return [...new Set(styles.filter(Boolean))]
    .slice(0, MOST_NOTES)
    .map((style) => ({ style, note: STYLE_NOTES[style] }));
}
