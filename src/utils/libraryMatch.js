import { foldText } from './fold.js';
import { compareNames, readName } from './nameAgreement.js';

/** The records from a search of the Library that agree with a place in name and town. */
export function recordsShowing(place, records, { hasNamesake }) {
  if (hasNamesake) return [];
  return records.filter(({ title }) => {
    const [name, ...rest] = title.split(', ');
    return (
      compareNames(readName(place.name), readName(name)) &&
      rest.at(-1) === place.stateCode &&
      rest.map(foldText).includes(foldText(place.city))
    );
  });
}
