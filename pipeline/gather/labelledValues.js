import { parse } from 'node-html-parser';
import { foldText } from '../../src/utils/fold.js';
import { toList, toText } from '../source/cells.js';

const LABEL = '\\p{Lu}[\\p{L} ()/]{2,50}?';
const LABELLED = new RegExp(`^(${LABEL}) ?:(.*)$`, 'u');
// Any other line break is a space, as it is in a browser.
const BREAK_BETWEEN_FIELDS = new RegExp(`\\n(?=\\s*${LABEL} ?:)(?<=:[^]*)`, 'u');
const NOT_CONTENT = ['SCRIPT', 'STYLE', 'HEAD', 'TITLE', 'NAV', 'FOOTER'];

function linesIn(node) {
  if (NOT_CONTENT.includes(node.tagName)) return [];
  if (node.childNodes.length > 0) return node.childNodes.flatMap(linesIn);
  return node.rawText.split(BREAK_BETWEEN_FIELDS).map(toText).filter(Boolean);
}

const countLabels = (node) => linesIn(node).filter((line) => line.includes(':')).length;

/** The smallest element around all the labels and a last value, which ends with it. */
function aroundLabels(node) {
  const count = countLabels(node);
  const inner = count > 1 && node.childNodes.find((child) => countLabels(child) === count);
  return inner && !linesIn(inner).at(-1).endsWith(':') ? aroundLabels(inner) : node;
}

export const shownText = (html) => linesIn(parse(html)).join('\n');

/** A page as a list of `{ label, key, values }`. A value runs on until the next label. */
export function labelledValues(html) {
  const text = linesIn(aroundLabels(parse(html))).join('\n');
  const fields = [];
  for (const line of text.replaceAll('\n:', ':').split('\n')) {
    const [, label, value = line] = line.match(LABELLED) ?? [];
    if (label) fields.push({ label, key: foldText(label), values: [] });
    fields.at(-1)?.values.push(...toList(value));
  }
  return fields;
}
