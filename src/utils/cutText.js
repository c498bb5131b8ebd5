// From the best place to cut down to the worst.
const BREAKS = ['\n\n', '.\n', '. ', '\n', ' '];

function endOfPiece(text, start, { shortest, longest }) {
  if (text.length - start <= longest) return text.length;
  const from = start + shortest;
  const tail = text.slice(from, start + longest);
  const mark = BREAKS.find((candidate) => tail.includes(candidate));
  return from + (mark ? tail.lastIndexOf(mark) + mark.length : tail.length);
}

/** Text as pieces, `{ text, end }`, each cut at the best break within `{ shortest, longest }`. */
export function cutText(text, lengths) {
  const pieces = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = endOfPiece(text, start, lengths);
    pieces.push({ text: text.slice(start, end).trim(), end });
  }
  return pieces;
}
