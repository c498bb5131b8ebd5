import { unzipSync, zipSync } from 'fflate';
import readXlsx from 'read-excel-file/node';
import { InputError } from '../InputError.js';
import { readBytes } from './readFile.js';

const MAX_WORKBOOK_BYTES = 100_000_000;
const ERROR_TYPE = ' t="e"';

/** The library reads an error such as #N/A as an empty cell, which would mean "not restricted". */
function withErrorsAsText(bytes) {
  const parts = unzipSync(bytes);
  const withErrors = Object.entries(parts)
    .map(([name, part]) => [name, Buffer.from(part.buffer, part.byteOffset, part.length)])
    .filter(([name, part]) => name.startsWith('xl/worksheets/') && part.includes(ERROR_TYPE));
  if (withErrors.length === 0) return bytes;
  for (const [name, part] of withErrors) {
    parts[name] = Buffer.from(part.toString().replaceAll(ERROR_TYPE, ' t="str"'));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

/** The rows of cells of each sheet of an xlsx file. */
export async function readWorkbook(file) {
  const bytes = readBytes(file, MAX_WORKBOOK_BYTES);
  try {
    return (await readXlsx(withErrorsAsText(bytes))).map(({ data }) => data);
  } catch (error) {
    throw new InputError(`${file} is cut off or is not an xlsx workbook (${error.message}).`);
  }
}
