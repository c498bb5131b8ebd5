import { foldText } from '../../src/utils/fold.js';
import { InputError } from '../InputError.js';
import { toText } from './cells.js';
import { readCsv } from './readCsv.js';
import { NO_STORED_VALUE, readWorkbook } from './readWorkbook.js';

const MAX_TITLE_ROWS = 50;
const UNCALCULATED =
  'the formula has no stored value. Open the workbook in a spreadsheet program and save it again';

const headingKey = (cell) => foldText(toText(cell)).replaceAll(' ', '');
const isNamedBy = (column, cell) => column.headings.map(headingKey).includes(headingKey(cell));
const isFilled = (cell) => toText(cell) !== '';

/** The first sheet with the header, as a cover or notes may come before it. */
async function readWorkbookGrid(file, isHeader) {
  const grids = await readWorkbook(file);
  return grids.find((grid) => grid.slice(0, MAX_TITLE_ROWS).some(isHeader)) ?? [];
}

function findColumns(file, header, columns) {
  const found = Object.entries(columns).map(([field, column]) => {
    const indexes = header.flatMap((cell, index) => (isNamedBy(column, cell) ? [index] : []));
    const [heading] = column.headings;
    if (indexes.length > 1) throw new InputError(`${file} has two "${heading}" columns.`);
    return { ...column, field, heading, index: indexes[0] };
  });
  const missing = found.filter(({ index, isOptional }) => index === undefined && !isOptional);
  if (missing.length > 0) {
    const headings = missing.map(({ heading }) => `"${heading}"`).join(' or ');
    throw new InputError(`${file} has no ${headings} column.`);
  }
  return found;
}

/**
 * Reads an xlsx or CSV file into one object a row. `columns` maps each field to `{ headings,
 * isOptional, read }`, where `read(cell)` defaults to plain text. In its place, columns that share
 * a `createReader(cells)` get one reader made from all their cells. The `id` column marks the header.
 * A row's `remarks` are the texts in all its other columns.
 */
export async function readTable(file, columns) {
  const isHeader = (cells) => cells.some((cell) => isNamedBy(columns.id, cell));
  const grid = /\.xlsx$/i.test(file)
    ? await readWorkbookGrid(file, isHeader)
    : readCsv(file, { isHeader, maxTitleRows: MAX_TITLE_ROWS });
  const headerIndex = grid.slice(0, MAX_TITLE_ROWS).findIndex(isHeader);
  if (headerIndex < 0) throw new InputError(`${file} has no "${columns.id.headings[0]}" column.`);
  const header = grid[headerIndex];
  const found = findColumns(file, header, columns);
  const idIndex = found.find(({ field }) => field === 'id').index;

  // Empty rows, notes, totals and repeats of the header are not data.
  const mostCellsOfNote = Math.min(2, header.length / 2);
  const isData = (cells) =>
    /^\W*\d[\d\W]*$/.test(cells[idIndex]) ||
    (cells.filter(isFilled).length > mostCellsOfNote &&
      !isHeader(cells) &&
      !/^total/i.test(cells[0]));
  const rows = grid
    .map((cells, index) => ({ cells, number: index + 1 }))
    .filter(({ cells }, index) => index > headerIndex && isData(cells));

  const cellsFor = (createReader) =>
    found
      .filter((column) => column.createReader === createReader)
      .flatMap(({ index }) => rows.map(({ cells }) => cells[index]));
  const readers = found.map(({ read = toText, createReader, ...column }) => ({
    ...column,
    read: createReader?.(cellsFor(createReader)) ?? read,
  }));

  const otherIndexes = [...header.keys()].filter((at) => found.every(({ index }) => index !== at));

  // Copies of one object share its compact layout; objects filled key by key become hash tables.
  const blank = Object.fromEntries(
    [...Object.keys(columns), 'remarks'].map((field) => [field, null]),
  );
  return rows.map(({ cells, number }) => {
    if (cells.slice(header.length).some(isFilled)) {
      throw new InputError(`${file}, row ${number}: there are more cells than headings.`);
    }
    const row = { ...blank };
    row.remarks = otherIndexes.map((index) => toText(cells[index])).filter(Boolean);
    for (const { field, heading, index, read } of readers) {
      try {
        if (cells[index] === NO_STORED_VALUE) throw new InputError(UNCALCULATED);
        row[field] = read(cells[index]);
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
        throw new InputError(`${file}, row ${number}, "${heading}": ${error.message}.`);
      }
    }
    return row;
  });
}
