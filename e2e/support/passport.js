import { readFile } from 'node:fs/promises';

export const countersOf = (page) => page.getByTestId(/^count-/);

export async function openFilePicker(page) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByTestId('import-passport').click();
  return choosing;
}

export async function importPassport(page, json) {
  const file = { name: 'passport.json', mimeType: 'application/json', buffer: Buffer.from(json) };
  await (await openFilePicker(page)).setFiles(file);
}

export async function exportPassport(page) {
  const downloading = page.waitForEvent('download');
  await page.getByTestId('export-passport').click();
  return readFile(await (await downloading).path(), 'utf8');
}
