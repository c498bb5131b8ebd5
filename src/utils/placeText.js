/** "Albany, New York", "near Taos, New Mexico", or the state alone. */
export function localityOf({ city, state, isVicinity }) {
  if (!city) return state;
  return `${isVicinity ? 'near ' : ''}${city}, ${state}`;
}

/** The items of a field such as `style` or `architect`, which the register joins with "; ". */
export const itemsOf = (field) => (field ? field.split('; ') : []);
