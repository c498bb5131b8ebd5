import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { InputError } from '../../pipeline/InputError.js';
import { recordPageUrl } from '../../src/domain/place/recordLinks.js';
import { readPdf } from '../../src/services/archives/nominations/pdf/readPdf.js';
import { findPlace } from '../../src/services/register/places.js';

/** A place, and its nomination as the app would load it from `pdfFile`. */
export async function openPlace(register, refNumber, pdfFile) {
  const place = findPlace(register, refNumber);
  if (!place) throw new InputError(`The register has no place ${refNumber}.`);
  const text = await readPdf(new Uint8Array(readFileSync(pdfFile))).catch((error) => {
    throw new InputError(`${pdfFile}: ${error.message}`);
  });
  const fileUrl = recordPageUrl(place);
  return { place, nomination: { status: 'text', ...text, fileUrl, hasPageNumbers: true } };
}

/** `read(json)` of a file. Whatever is wrong with it is reported under its name. */
export function readJson(file, read) {
  try {
    return read(JSON.parse(readFileSync(file, 'utf8')));
  } catch (error) {
    throw new InputError(`${file}: ${error.message}`);
  }
}

export const promptFile = (name) => `${name}.prompt.txt`;
export const answerFile = (name) => `${name}.answer.json`;

/** All that a provider would be sent for a task. */
export const promptOf = ({ system, parts, schema }) =>
  [
    system,
    parts.map(({ text }) => text).join(''),
    `Answer with JSON alone, to this schema:\n${JSON.stringify(schema)}\n`,
  ].join('\n\n');

export function writePrompt(name, task) {
  mkdirSync(dirname(name), { recursive: true });
  writeFileSync(promptFile(name), promptOf(task));
}

/** A task's answer after the task's own check, or null if there is none yet. */
export const readAnswer = (name, task) =>
  existsSync(answerFile(name)) ? readJson(answerFile(name), task.check) : null;
