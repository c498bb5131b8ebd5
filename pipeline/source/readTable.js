import { parse } from 'csv-parse/sync';
import { foldText } from '../../src/utils/fold.js';
import { InputError } from '../InputError.js';
import { toText } from './cells.js';
import { readText } from './readFile.js';
import { readWorkbook } from './readWorkbook.js';

const MAX_TITLE_ROWS = 50;
const SEPARATORS = [',', ';', '\t', '|'];

const headingKey = (cell) => foldText(toText(cell)).replaceAll(' ', '');
const isNamedBy = (column, cell) => column.headings.map(headingKey).includes(headingKey(cell));
const isFilled = (cell) => toText(cell) !== '';

/** The first sheet with the header, as a cover or notes may come before it. */
async function readWorkbookGrid(file, isHeader) {
  const grids = await readWorkbook(file);
  return grids.find((grid) => grid.slice(0, MAX_TITLE_ROWS).some(isHeader)) ?? [];
}

function readCsvGrid(file, isHeader) {
  const text = readText(file);
  const top = text.split(/\r\n|\n|\r/, MAX_TITLE_ROWS);
  const headerWidth = (separator) =>
    top.map((line) => line.split(separator)).find(isHeader)?.length ?? 0;
  const [delimiter] = SEPARATORS.toSorted((a, b) => headerWidth(b) - headerWidth(a));
  let grid;
  try {
    grid = parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
    });
  } catch (error) {
    throw new InputError(`${file} is cut off or is not CSV (${error.message}).`);
  }
  const last = grid.at(-1) ?? [];
  if (!/[\r\n]$/.test(text) && /^\d/.test(last[0]) && last.length < headerWidth(delimiter)) {
    throw new InputError(`${file} is cut off in row ${grid.length}.`);
  }
  return grid;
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
 */
export async function readTable(file, columns) {
  const isHeader = (cells) => cells.some((cell) => isNamedBy(columns.id, cell));
  const grid = /\.xlsx$/i.test(file)
    ? await readWorkbookGrid(file, isHeader)
    : readCsvGrid(file, isHeader);
  const headerIndex = grid.slice(0, MAX_TITLE_ROWS).findIndex(isHeader);
  if (headerIndex < 0) throw new InputError(`${file} has no "${columns.id.headings[0]}" column.`);
  const header = grid[headerIndex];
  const found = findColumns(file, header, columns);
  const idIndex = found.find(({ field }) => field === 'id').index;

  // Empty rows, notes, totals and repeats of the header are not data.
  const isData = (cells) =>
    /^\W*\d[\d\W]*$/.test(cells[idIndex]) ||
    (cells.filter(isFilled).length > 2 && !isHeader(cells) && !/^total/i.test(cells[0]));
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

  // Copies of one object share its compact layout; objects filled key by key become hash tables.
  const blank = Object.fromEntries(found.map(({ field }) => [field, null]));
  return rows.map(({ cells, number }) => {
    if (cells.slice(header.length).some(isFilled)) {
      throw new InputError(`${file}, row ${number}: there are more cells than headings.`);
    }
    const row = { ...blank };
    for (const { field, heading, index, read } of readers) {
      try {
        row[field] = read(cells[index]);
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
        throw new InputError(`${file}, row ${number}, "${heading}": ${error.message}.`);
      }
    }
    return row;
  });
}
