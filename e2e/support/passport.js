import { readFile } from 'node:fs/promises';

export const countersOf = (page) => page.getByTestId(/^count-/);

export async function importPassport(page, json) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByTestId('import-passport').click();
  const file = { name: 'passport.json', mimeType: 'application/json', buffer: Buffer.from(json) };
  await (await choosing).setFiles(file);
}

export async function exportPassport(page) {
  const downloading = page.waitForEvent('download');
  await page.getByTestId('export-passport').click();
  return readFile(await (await downloading).path(), 'utf8');
}
