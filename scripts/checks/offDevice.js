import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fromRoot } from '../lib/paths.js';

// Settings are kept between runs, so that the Library's rate limit and its block are respected.
const FOLDER = fromRoot('.cache/check-services');
const fileOf = (name) => `${FOLDER}/${name}.json`;

export const isOnline = () => true;

export const readSetting = async (name) =>
  existsSync(fileOf(name)) ? JSON.parse(readFileSync(fileOf(name))) : null;

export async function writeSetting(name, value) {
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(fileOf(name), JSON.stringify(value));
}
