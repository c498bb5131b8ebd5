import { join } from 'node:path';
import { openRegisterFile } from '../../pipeline/openRegisterFile.js';
import { reportAsText } from '../../src/domain/guide/guideText.js';
import { uncheckedIn, VIEW_IDS } from '../../src/domain/guide/guideViews.js';
import { guideTask } from '../../src/services/ai/tasks/guideTask.js';
import { readingTask } from '../../src/services/ai/tasks/readingTask.js';
import { formatCount } from '../../src/utils/format.js';
import { answerFile, openPlace, promptFile, promptOf, readAnswer, writePrompt } from './files.js';

const waitingFor = (name) =>
  `Answer ${promptFile(name)} in ${answerFile(name)}, then run this again.`;

function sizesOf(writing, reading) {
  const [first, second] = [writing, reading].map((task) => (task ? promptOf(task).length : 0));
  const share = Math.round((100 * second) / first);
  return `Requests: ${formatCount(first)} and ${formatCount(second)} characters (${share}%).`;
}

/** Goes through the six views in order, as far as the answers in the folder reach. */
export async function stepThroughViews({ place: refNumber, pdf, db, in: folder }) {
  const { place, nomination } = await openPlace(openRegisterFile(db), refNumber, pdf);
  const made = { model: 'answers on file', createdAt: new Date().toISOString() };
  const told = {};
  const texts = [];
  for (const [index, view] of VIEW_IDS.entries()) {
    const [first, second] = ['1-write', '2-check'].map((step) =>
      join(folder, `${index + 1}-${view}-${step}`),
    );
    const writing = guideTask(place, [], view, { nomination, told });
    const reply = ask(first, writing);
    if (!reply) return waitingFor(first);

    const reading = uncheckedIn(reply).length > 0 && readingTask(place, reply);
    const report = reading ? ask(second, reading)?.report : reply;
    if (!report) return waitingFor(second);

    told[view] = report;
    texts.push(
      `${reportAsText(place, view, { ...report, ...made })}\n\n${sizesOf(writing, reading)}`,
    );
  }
  return texts.join(`\n\n${'='.repeat(80)}\n\n`);
}

function ask(name, task) {
  const answer = readAnswer(name, task);
  if (!answer) writePrompt(name, task);
  return answer;
}
