import { parse } from 'csv-parse/sync';
import { InputError } from '../InputError.js';
import { readText } from './readFile.js';

const SEPARATORS = [',', ';', '\t', '|'];
const LINE_BREAKS = ['\r\n', '\n', '\r'];
const LINE_BREAK = /\r\n|\n|\r/;

/** A stray quotation mark makes one cell of all that comes before the next, withheld rows too. */
function holdsRows(cell, { delimiter, width, idIndex }) {
  if (!LINE_BREAK.test(cell)) return false;
  const lines = cell.split(LINE_BREAK).map((line) => line.split(delimiter));
  // Further along a line than a reference number can be, a number is only prose: "May 4, 1970, it".
  const mayBeIds = lines.flatMap((pieces) => pieces.slice(0, idIndex + 1));
  return (
    lines.slice(1).some(([first]) => /^\W*\d{8,9}\W*$/.test(first)) ||
    (lines.flat().length > width && mayBeIds.some((piece) => /^\W*\d+\W*$/.test(piece)))
  );
}

/** A CSV file's rows of cells. Its separator is the one that splits its header most finely. */
export function readCsv(file, { isHeader, maxTitleRows }) {
  const text = readText(file);
  const top = text.split(LINE_BREAK, maxTitleRows);
  const headerBy = (separator) => top.map((line) => line.split(separator)).find(isHeader) ?? [];
  const [delimiter] = SEPARATORS.toSorted((a, b) => headerBy(b).length - headerBy(a).length);
  const header = headerBy(delimiter);
  const idIndex = header.findIndex((cell) => isHeader([cell]));
  const layout = { delimiter, width: header.length, idIndex };
  let grid;
  try {
    grid = parse(text, {
      delimiter,
      record_delimiter: LINE_BREAKS,
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
    });
  } catch (error) {
    throw new InputError(`${file} is cut off or is not CSV (${error.message}).`);
  }
  const runaway = grid.findIndex((cells) => cells.some((cell) => holdsRows(cell, layout)));
  if (runaway >= 0) {
    throw new InputError(
      `${file}, row ${runaway + 1}: a quotation mark seems not to be closed, since one cell holds lines that look like rows.`,
    );
  }
  const last = grid.at(-1) ?? [];
  if (!/[\r\n]$/.test(text) && /^\d/.test(last[0]) && last.length < layout.width) {
    throw new InputError(
      `${file} may be cut off: row ${grid.length} has too few cells. If it is whole, end it with a line break.`,
    );
  }
  return grid;
}
