import { NominationError } from '../NominationError.js';
import { findSections } from '../../../../domain/nomination/findSections.js';
import { createMender } from '../../../../domain/nomination/mendText.js';
import { layOutText } from './layOutText.js';
import { withOpenPdf } from './openPdf.js';

// pdf.js never yields by itself. A timer after every page would cost more than short pages do.
const LONGEST_TURN_MS = 40;

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * A PDF's text layer as `{ pages, sections }`; a page with no text has an empty string.
 * `onPages(pagesSoFar, pageCount)` is called after the first page, and then each time it yields.
 */
export function readPdf(bytes, { signal, onPages } = {}) {
  return withOpenPdf(bytes, async (document) => {
    const mend = createMender();
    const pages = [];
    let turnStarted = 0;
    for (let number = 1; number <= document.numPages; number += 1) {
      if (signal?.aborted) throw new NominationError('cancelled');
      const page = await document.getPage(number);
      const { items } = await page.getTextContent();
      page.cleanup();
      pages.push({ number, text: mend(layOutText(items)) });

      if (number < document.numPages && Date.now() - turnStarted > LONGEST_TURN_MS) {
        onPages?.([...pages], document.numPages);
        await letScreenDraw();
        turnStarted = Date.now();
      }
    }
    return { pages, sections: findSections(pages) };
  });
}
