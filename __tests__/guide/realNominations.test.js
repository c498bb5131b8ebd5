import { BUDGET } from '../../src/domain/guide/choosePassages.js';
import { describeWithSharedData, openRealRegister } from '../support/registers.js';
import { FALSEHOODS, realTasks, RETYPINGS, sentencesOf } from './plantedClaims.js';
import { fact } from './wardMill.js';

describeWithSharedData('on the real nominations', () => {
  let tasks;
  let sentences;
  const shown = (claim, { task }) => task.check({ claims: [claim] }).claims;

  beforeAll(async () => {
    tasks = await realTasks(openRealRegister());
    sentences = tasks.flatMap(({ task }) => sentencesOf(task).map((one) => ({ ...one, task })));
  });

  test.each(Object.keys(FALSEHOODS))('no claim planted as %s is shown', (name) => {
    const planted = sentences.filter(FALSEHOODS[name]);
    expect(planted.length).toBeGreaterThanOrEqual(40);
    expect(planted.flatMap((sentence) => shown(FALSEHOODS[name](sentence), sentence))).toEqual([]);
  });

  test('98% of true quotes are kept as facts, however they are retyped', () => {
    const kept = sentences.filter((sentence, index) => {
      const quote = RETYPINGS[index % RETYPINGS.length](sentence.text);
      return shown(fact(sentence.text, sentence.id, quote), sentence)[0]?.kind === 'fact';
    });
    expect(sentences.length).toBeGreaterThanOrEqual(200);
    expect(kept.length / sentences.length).toBeGreaterThanOrEqual(0.98);
  });

  test('the 246-page file is read within the budget, and not only at its start', () => {
    const { task } = tasks.find(({ nomination }) => nomination.pages.length === 246);
    const prompt = task.parts.map(({ text }) => text).join('');
    expect(prompt.length).toBeLessThan(BUDGET.shared + BUDGET.view + 2000);
    expect(prompt).toMatch(/page="2\d\d"/);
  });

  test('the Bagley House is not given a neighbour’s address', () => {
    const { task } = tasks.find(({ place }) => place.refNumber === '85002934');
    const [, id] = task.parts[0].text.match(/id="(N\d+)"[^<]*415 Burns Drive/);
    const quote = '415 Burns Drive Detroit';
    expect(shown(fact('The house is at 415 Burns Drive.', id, quote), { task })).toEqual([]);
    expect(shown(fact('The Whittier is at 415 Burns Drive.', id, quote), { task })).toHaveLength(1);
  });
});
