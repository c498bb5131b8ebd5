import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { InputError } from '../../pipeline/InputError.js';
import { writeSurveys } from '../../pipeline/surveys/writeSurveys.js';
import { recordsShowing } from '../../src/domain/photos/libraryMatch.js';
import { describeWithSharedData, openRealRegister } from '../support/registers.js';

const TOWN = { city: 'Alder', county: 'Pike', state: 'Ohio', stateCode: 'OH', lat: 40, lon: -83 };
const placeNamed = (name, fields) => ({ id: '1', refNumber: '1', name, ...TOWN, ...fields });
const surveyNamed = (name, meters) => ({
  id: 'oh0001',
  title: `${name}, Alder, Pike County, OH`,
  latlong: meters === null ? undefined : [40 + meters / 111_200, -83],
  location: [],
  notes: [],
});

function build(json, places, withheldRows = []) {
  const sourceDir = mkdtempSync(join(tmpdir(), 'surveys-'));
  const database = new Database(':memory:');
  try {
    writeFileSync(join(sourceDir, 'surveys.json'), json);
    writeSurveys(database, { sourceDir, places, withheldRows });
    const rows = database.prepare('SELECT * FROM PlaceSurvey').raw().all();
    return Object.fromEntries(rows.map(([id, surveyIds]) => [id, JSON.parse(surveyIds)]));
  } finally {
    rmSync(sourceDir, { recursive: true });
  }
}
const fileOf = (survey) => JSON.stringify({ [survey.id]: survey, odd: { title: {} } });

describe('when the register is built', () => {
  test.each([
    ['Ezra Quill House', 'Colonel Ezra Quill Mansion', 1500, true],
    ['Ezra Quill House', 'Ezra Quill House', 9000, false],
    ['Quill-Marsh House', 'Ezra Quill House', 50, true],
    ['Quill-Marsh House', 'Ezra Quill House', 300, false],
    ['Ezra Quill House', 'Ezra Quill School', 10, false],
    ['Ezra R. Quill House', 'Ezra C. Quill House', 10, false],
    ['First Baptist Church', 'First Baptist Church', 100, true],
    ['First Baptist Church', 'First Baptist Church', 900, false],
    ['First Baptist Church', 'Second Baptist Church', 10, false],
    ['Quill Hall, Marsh College', 'Marsh College, Quill Hall', 40, true],
    ['Quill Hall, Marsh College', 'Marsh College, Dane Hall', 40, false],
  ])('%s and %s, %i m apart: %s', (name, title, meters, isMatch) => {
    const built = build(fileOf(surveyNamed(title, meters)), [placeNamed(name)]);
    expect(built).toEqual(isMatch ? { 1: ['oh0001'] } : {});
  });

  test('a survey that names a withheld site is left out, and its place is not searched for', () => {
    const file = fileOf(surveyNamed('Marsh Park, Otter Terrace', 10));
    const site = { name: 'Otter Terrace', otherNames: '', state: 'OHIO', county: 'Pike' };
    const places = [placeNamed('Marsh Park')];
    expect(build(file, places)).toEqual({ 1: ['oh0001'] });
    expect(build(file, places, [site])).toEqual({ 1: [] });
  });

  test.each(['{"oh0001": {"id', '[]', '{"a": 1}'])('the file %s is refused', (json) => {
    expect(() => build(json, [])).toThrow(InputError);
  });
});

describe('a search hit with no position', () => {
  test.each([
    ['Ezra Quill House', 'Ezra Quill House', {}, true],
    ['Ezra Quill House', 'Ezra Quill House', { hasNamesake: true }, false],
    ['Ezra Quill House', 'Ezra Quill House', { city: 'Birch' }, false],
    ['Ezra Quill House', 'Ezra Quill House, 9 Elm Street', { address: '70 Oak St.' }, false],
    ['First Baptist Church', 'First Baptist Church', {}, false],
    ['First Baptist Church', 'First Baptist Church, 9 Elm Street', { address: '9 Elm St.' }, true],
    ['Marsh Park', 'Marsh Park, Petroglyphs', {}, false],
  ])('%s and %s, with %j: %s', (name, title, { hasNamesake, ...fields }, isMatch) => {
    const hits = [surveyNamed(title, null)];
    const shown = recordsShowing(placeNamed(name, fields), hits, { hasNamesake });
    expect(shown).toEqual(isMatch ? hits : []);
  });
});

describeWithSharedData('the real register', () => {
  test('has a survey for at least 2,600 places', () => {
    const sql = "SELECT count(*) AS count FROM PlaceSurvey WHERE surveyIds != '[]'";
    expect(openRealRegister().get(sql).count).toBeGreaterThanOrEqual(2600);
  });
});
