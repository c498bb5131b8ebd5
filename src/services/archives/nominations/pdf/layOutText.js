// Distances are in text heights.
const NEW_LINE = 0.5;
const WORD_GAP = 0.15;
const WIDE_GAP = 0.9;
const INDENT = 1.2;
const DOUBLE_SPACING = 3;
const PARAGRAPH_GAP_IN_LINES = 1.35;

const ENDS_SENTENCE = /[.!?:]["'”’)]?$/;

const heightOf = ({ transform }) => Math.hypot(transform[2], transform[3]);

/** Where `to` starts, measured along and down from `from`'s own baseline, however it is turned. */
function stepBetween(from, to) {
  const [a, b, , , x, y] = from.transform;
  const unit = Math.hypot(a, b) || 1;
  const [dx, dy] = [to.transform[4] - x, to.transform[5] - y];
  return { along: (dx * a + dy * b) / unit, down: (dx * b - dy * a) / unit };
}

/** pdf.js's own line ends are wrong on skewed scans, so lines are rebuilt from positions. */
function toLines(items) {
  const lines = [];
  let previous;
  let followsSpace = false;
  for (const item of items) {
    if (!item.str.trim()) {
      followsSpace ||= item.str !== '';
      continue;
    }
    const step = previous && stepBetween(previous, item);
    const height = previous && Math.max(heightOf(previous), heightOf(item));
    if (!step || Math.abs(step.down) > NEW_LINE * height) {
      lines.push({ first: item, text: item.str });
    } else {
      const gap = Math.abs(step.along - previous.width) / height;
      // A wide gap is kept, as it is all that parts the words of letter-spaced text.
      const space = gap > WIDE_GAP ? '  ' : gap > WORD_GAP || followsSpace ? ' ' : '';
      lines.at(-1).text += space + item.str;
    }
    previous = item;
    followsSpace = false;
  }
  return lines;
}

/** The line spacing of the page's running text: the median step, weighted by length of line. */
function usualSpacing(steps) {
  const downward = steps.filter(({ down }) => down > 0).sort((a, b) => a.down - b.down);
  let remaining = downward.reduce((sum, { weight }) => sum + weight, 0) / 2;
  return downward.find(({ weight }) => (remaining -= weight) <= 0)?.down ?? 0;
}

/** A page's pdf.js text items as printed lines, with a blank line wherever a block ends. */
export function layOutText(items) {
  const lines = toLines(items);
  const steps = lines.slice(1).map(({ first }, index) => ({
    ...stepBetween(lines[index].first, first),
    weight: lines[index].text.length,
  }));
  const spacing = usualSpacing(steps);

  return lines
    .map(({ first, text }, index) => {
      if (index === steps.length) return text;
      const { along, down } = steps[index];
      const height = heightOf(first);
      const widestStep = Math.min(spacing * PARAGRAPH_GAP_IN_LINES, height * DOUBLE_SPACING);
      const isIndented = along > INDENT * height && ENDS_SENTENCE.test(text);
      return down < 0 || down > widestStep || isIndented ? `${text}\n` : text;
    })
    .join('\n');
}
