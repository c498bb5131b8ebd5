import { fireEvent, screen } from '@testing-library/react-native';
import { loadPdfJs } from '../../src/services/archives/nominations/pdf/openPdf.js';
import { readSavedView } from '../../src/services/guide/savedReports.js';
import { startArchives } from '../standIns/archives.js';
import { startProviders } from '../standIns/providers.js';
import { saveAiKey } from '../support/aiKey.js';
import { connect } from '../support/network.js';
import { ANSWER, NOMINATION, REF_NUMBER } from './answers.js';

export const GUIDE = `/place/${REF_NUMBER}/guide/events`;
export const press = async (testID) => void fireEvent.press(await screen.findByTestId(testID));
export const statusOf = async (view) => (await readSavedView(REF_NUMBER, view)).status;

// Its first transform takes longer than a test will wait for the screen.
beforeAll(loadPdfJs);

/** A saved key, a provider that answers, and archives that hold the nomination. */
export async function setUp({ file = NOMINATION, failures } = {}) {
  const ai = await connect(startProviders());
  const archives = await connect(startArchives({ files: { [REF_NUMBER]: file }, failures }));
  ai.answerWith(ANSWER);
  await saveAiKey();
  return { ai, archives };
}
