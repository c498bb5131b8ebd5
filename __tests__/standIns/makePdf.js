import { PDFDocument, PDFHexString, StandardFonts } from 'pdf-lib';

const [WIDTH, HEIGHT, MARGIN] = [612, 792, 60];
const [SIZE, LINE_HEIGHT] = [10, 13];

/**
 * A PDF with one page for each string, wrapped at the margin. A blank line parts paragraphs, and an
 * empty string is a page with no text layer. `paddingBytes` makes the file as heavy as a scan.
 * `isLocked` declares a password, and the empty one does not open it.
 */
export async function makePdf(pageTexts, { paddingBytes = 0, isLocked = false } = {}) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const text of pageTexts) {
    const lines = text.split('\n').flatMap((line) => line.match(/\S.{0,94}(?= |$)|\S+/g) ?? ['']);
    // pdf.js leaves out what is off the page, so a long text gets a long page.
    const height = Math.max(HEIGHT, lines.length * LINE_HEIGHT + 2 * MARGIN);
    const page = document.addPage([WIDTH, height]);
    lines.forEach((line, index) =>
      page.drawText(line, {
        font,
        size: SIZE,
        x: MARGIN,
        y: height - MARGIN - index * LINE_HEIGHT,
      }),
    );
  }
  document.context.register(document.context.stream(new Uint8Array(paddingBytes)));
  if (isLocked) {
    const { context } = document;
    const digest = PDFHexString.of('ab'.repeat(32));
    const lock = { Filter: 'Standard', V: 1, R: 2, P: -4, O: digest, U: digest };
    context.trailerInfo.Encrypt = context.register(context.obj(lock));
  }
  return document.save({ objectsPerTick: Infinity, useObjectStreams: !isLocked });
}
