import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { scoreCases, writeCases } from '../../scripts/guideTrial/cases.js';
import { stepThroughViews } from '../../scripts/guideTrial/views.js';
import { makePdf } from '../standIns/makePdf.js';
import { verdictsOn } from '../standIns/providers.js';
import { SAMPLE_REGISTER } from '../support/registerFiles.js';
import { ANSWER, FACT, NOMINATION, QUOTE, REF_NUMBER } from './answers.js';

let folder;
let pdf;
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'guide-trial-'));
  pdf = join(folder, `${REF_NUMBER}.pdf`);
  writeFileSync(pdf, await makePdf(NOMINATION));
});
afterEach(() => rmSync(folder, { recursive: true }));

const read = (file) => ({ text: readFileSync(file, 'utf8') });
const answer = (prompt, json) =>
  writeFileSync(prompt.replace('prompt.txt', 'answer.json'), JSON.stringify(json));

test('cases are asked with their twins apart, and scored by the answers', async () => {
  const twins = [
    ['Thorne led the crossing.', 'Thorne followed the crossing.'],
    ['Thorne was a clerk.', 'Thorne was a pilot.'],
    ['The crossing was in 1883.', 'The crossing was in 1884.'],
    ['Thorne worked for a ferry.', 'Thorne owned a ferry.'],
  ];
  const shared = { refNumber: REF_NUMBER, view: 'events', sourceIds: ['N2'], quotes: [QUOTE] };
  const cases = join(folder, 'cases.json');
  writeFileSync(
    cases,
    JSON.stringify(
      twins.map(([supported, misread]) => ({ ...shared, supported, misread, mistake: 'word' })),
    ),
  );
  const options = { cases, nominations: folder, db: SAMPLE_REGISTER, in: folder };
  await writeCases(options);
  expect(() => scoreCases(options)).toThrow(/answer\.json is missing/);

  for (const round of ['round-1', 'round-2']) {
    const prompt = join(folder, round, readdirSync(join(folder, round))[0]);
    const { text } = read(prompt);
    expect(twins.filter((pair) => pair.every((twin) => text.includes(twin)))).toEqual([]);
    answer(
      prompt,
      verdictsOn({ text }, (statement) => !/followed|pilot|clerk/.test(statement)),
    );
  }
  const score = scoreCases(options);
  expect(score).toMatch(/^supported +4 +0 \(0.0%\) +3 \(75.0%\)$/m);
  expect(score).toMatch(/^misread +4 +1 \(25.0%\) +1 \(25.0%\)$/m);
  expect(score).toContain('Misread, but shown: Thorne owned a ferry.');
});

test('six views take twelve answers, each view knowing those before it', async () => {
  const step = () => stepThroughViews({ place: REF_NUMBER, pdf, db: SAMPLE_REGISTER, in: folder });
  for (let count = 0; count < 12; count += 1) {
    const [, prompt] = (await step()).match(/^Answer (.+\.txt) in/);
    answer(prompt, count % 2 ? verdictsOn(read(prompt)) : ANSWER);
  }
  expect(read(join(folder, '6-sources-1-write.prompt.txt')).text.split(FACT)).toHaveLength(7);
  const printed = await step();
  expect(printed.split(`Fact: ${FACT}`)).toHaveLength(7);
  expect(printed.match(/^Requests: [\d,]+ and [\d,]+ characters/gm)).toHaveLength(6);
});
