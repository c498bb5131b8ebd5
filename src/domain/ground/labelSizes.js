// Text is not measured: `letter` is the usual width of one character of each kind of label.
export const LABEL_METRICS = {
  place: { size: 12, line: 14, letter: 6.7, padding: 12 },
  state: { size: 11, line: 14, letter: 9.4, padding: 8 },
  city: { size: 14, line: 16, letter: 7.9, padding: 8 },
  town: { size: 12, line: 15, letter: 7, padding: 8 },
  water: { size: 12, line: 15, letter: 6.8, padding: 8 },
  street: { size: 11, line: 13, letter: 5.8, padding: 8 },
  route: { size: 9.5, line: 15, letter: 5.9, padding: 9 },
};

const WIDEST_PLACE_NAME = 128;

/** `{ kind, text, lines, width, height }`. A place's name may take two lines. */
export function measure(kind, text) {
  const { letter, line, padding } = LABEL_METRICS[kind];
  const fullWidth = Math.ceil(text.length * letter) + padding;
  const lines = kind === 'place' && fullWidth > WIDEST_PLACE_NAME ? 2 : 1;
  const width = lines === 1 ? fullWidth : WIDEST_PLACE_NAME;
  return { kind, text, lines, width, height: lines * line };
}
