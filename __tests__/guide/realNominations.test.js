import { readCases, requestsFor } from '../../scripts/guideTrial/cases.js';
import { promptOf } from '../../scripts/guideTrial/files.js';
import { sharedPath } from '../../scripts/lib/paths.js';
import { BUDGET } from '../../src/domain/guide/choosePassages.js';
import { uncheckedIn } from '../../src/domain/guide/guideViews.js';
import { guideTask } from '../../src/services/ai/tasks/guideTask.js';
import { readingTask } from '../../src/services/ai/tasks/readingTask.js';
import { describeWithSharedData, openRealRegister } from '../support/registers.js';
import { heaviestReply, openRealPlace } from './realPlaces.js';
import { fact } from './wardMill.js';

const [BAGLEY_HOUSE, ARCHITECTS_BUILDING, MONTPELIER] = ['85002934', '95000531', '78000246'];

describeWithSharedData('on the real nominations', () => {
  const opened = {};
  function taskFor(refNumber) {
    const { place, nomination } = opened[refNumber];
    return guideTask(place, [], 'events', { nomination });
  }

  beforeAll(async () => {
    for (const refNumber of [BAGLEY_HOUSE, ARCHITECTS_BUILDING, MONTPELIER]) {
      opened[refNumber] = await openRealPlace(openRealRegister(), refNumber);
    }
  });

  test('the exact checks pass 97% of the supported facts that a model wrote', () => {
    const cases = readCases(sharedPath('guide-cases.json'));
    const passed = Object.entries(opened)
      .flatMap(([ref, real]) =>
        requestsFor(
          cases.filter((one) => one.refNumber === ref),
          real,
        ),
      )
      .flatMap(({ report }) => uncheckedIn(report).map(({ text }) => text));
    const kept = cases.filter(({ supported }) => passed.includes(supported));
    expect(kept.length / cases.length).toBeGreaterThanOrEqual(0.97);
  });

  test('the 246-page file is read within the budget, and not only at its start', () => {
    const prompt = taskFor(MONTPELIER)
      .parts.map(({ text }) => text)
      .join('');
    expect(prompt.length).toBeLessThan(BUDGET.shared + BUDGET.view + 2000);
    expect(prompt).toMatch(/page="2\d\d"/);
  });

  test('its second request is at most a third of the first, and holds every quote', () => {
    const writing = taskFor(MONTPELIER);
    const reply = writing.check(heaviestReply(writing));
    const second = promptOf(readingTask(opened[MONTPELIER].place, reply));
    expect(uncheckedIn(reply)).toHaveLength(10);
    expect(second.length).toBeLessThanOrEqual(promptOf(writing).length / 3);

    const passages = reply.passages.map(({ text }) => text.replace(/\s+/g, ' ')).join('\n');
    const quotes = reply.claims.flatMap((claim) => claim.quotes);
    expect(quotes.filter(({ text }) => !passages.includes(text))).toEqual([]);
  });

  test('the Bagley House is not given a neighbour’s address', () => {
    const task = taskFor(BAGLEY_HOUSE);
    const [, id] = task.parts[0].text.match(/id="(N\d+)"[^<]*415 Burns Drive/);
    const shown = (text) =>
      task.check({ claims: [fact(text, id, '415 Burns Drive Detroit')] }).claims;
    expect(shown('The house is at 415 Burns Drive.')).toEqual([]);
    expect(shown('The Whittier is at 415 Burns Drive.')).toHaveLength(1);
  });
});
