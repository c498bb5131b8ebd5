import { ANSWER, NOMINATION, REF_NUMBER } from '../../__tests__/guide/answers.js';
import { startArchives } from '../../__tests__/standIns/archives.js';
import { startLibrary } from '../../__tests__/standIns/library.js';
import { startProviders } from '../../__tests__/standIns/providers.js';
import { saveAiKey } from './aiKey.js';

export async function connectGuideServices(connect) {
  const ai = await connect(startProviders());
  const archives = await connect(startArchives({ files: { [REF_NUMBER]: NOMINATION } }));
  await connect(startLibrary());
  ai.answerWith(ANSWER);
  return { ai, archives };
}

/** Opens "What happened there" from Place Detail and saves a key, which starts the writing. */
export async function openEventsWithKey(page) {
  await page.goto(`/place/${REF_NUMBER}`);
  await page.getByTestId('open-guide').click();
  await page.getByTestId('guide-tab-events').click();
  await saveAiKey(page);
}

/** The addresses that the page asks for from now on, other than the app's own files. */
export function watchRequests(page, baseURL) {
  const urls = [];
  page.context().on('request', (request) => {
    if (new URL(request.url()).origin !== new URL(baseURL).origin) urls.push(request.url());
  });
  return urls;
}
