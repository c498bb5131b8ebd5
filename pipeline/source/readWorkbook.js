import { unzipSync, zipSync } from 'fflate';
import readXlsx from 'read-excel-file/node';
import { InputError } from '../InputError.js';
import { readBytes } from './readFile.js';

const MAX_WORKBOOK_BYTES = 100_000_000;
const ERROR_TYPE = ' t="e"';
const FORMULA_CELL = /<c\b([^>]*)><f\b[^>]*(?:\/>|>[^<]*<\/f>)(<v ?\/>|<v><\/v>)?<\/c>/g;

/** What a cell holds if a program wrote its formula and never worked it out. */
export const NO_STORED_VALUE = '#UNCALCULATED!';

function markUncalculated(cell, attributes, emptyValue) {
  const isEmptyText = emptyValue && attributes.includes(' t="str"');
  const untyped = attributes.replace(/ t="\w+"/, '');
  return isEmptyText ? cell : `<c${untyped} t="str"><v>${NO_STORED_VALUE}</v></c>`;
}

/**
 * The library reads an error such as #N/A, and a formula with no stored value, as an empty cell,
 * which would mean "not restricted".
 */
function withUnknownsAsText(bytes) {
  const parts = unzipSync(bytes);
  const affected = Object.entries(parts)
    .filter(([name]) => name.startsWith('xl/worksheets/'))
    .map(([name, part]) => [name, Buffer.from(part.buffer, part.byteOffset, part.length)])
    .filter(([, part]) => part.includes(ERROR_TYPE) || part.includes('<f'));
  if (affected.length === 0) return bytes;
  for (const [name, part] of affected) {
    const xml = part.toString().replace(/>\s+<(?=[fv]\b|\/c>)/g, '><');
    parts[name] = Buffer.from(
      xml.replace(FORMULA_CELL, markUncalculated).replaceAll(ERROR_TYPE, ' t="str"'),
    );
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

/** The rows of cells of each sheet of an xlsx file. */
export async function readWorkbook(file) {
  const bytes = readBytes(file, MAX_WORKBOOK_BYTES);
  try {
    return (await readXlsx(withUnknownsAsText(bytes))).map(({ data }) => data);
  } catch (error) {
    throw new InputError(`${file} is cut off or is not an xlsx workbook (${error.message}).`);
  }
}
