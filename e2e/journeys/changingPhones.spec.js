import { exportedVisit, passportJson } from '../../__tests__/passport/support.js';
import { countersOf, exportPassport, importPassport } from '../support/passport.js';
import { expect, test } from '../support/test.js';

const HOUSE = '66000884';
const BRIDGE = '66000523';
const ALAMO = '66000808';

const rowsOf = (phone) => phone.getByTestId(/^visit-row-/);
const setDay = (phone, day) => phone.clock.setFixedTime(`${day}T15:00:00-07:00`);

async function fillInVisit(phone, { takeaway, date, ...choices }) {
  if (takeaway) await phone.getByTestId('visit-takeaway-0').fill(takeaway);
  if (date) await phone.getByTestId('visit-date').fill(date);
  for (const [field, name] of Object.entries(choices)) {
    await phone.getByTestId(`visit-${field}`).click();
    await phone.getByRole('radio', { name }).click();
  }
  await phone.getByTestId('save-visit').click();
  await expect(phone.getByTestId('visit')).toHaveCount(0);
}

async function visit(phone, day, refNumber, takeaway) {
  await setDay(phone, day);
  await phone.goto(`/place/${refNumber}`);
  await phone.getByTestId('mark-visited').click();
  await phone.getByRole('button', { name: 'Add a takeaway' }).click();
  await fillInVisit(phone, { takeaway });
  await phone.getByTestId('back').click();
  await phone.getByTestId('tab-passport').click();
}

async function edit(phone, words, fields) {
  await rowsOf(phone).filter({ hasText: words }).click();
  await fillInVisit(phone, fields);
}

async function expectImport(phone, file, outcome) {
  await importPassport(phone, file);
  await expect(phone.getByText(outcome)).toBeVisible();
}

/** As an editor on Windows leaves it: a byte order mark, tabs, CRLF, and keys in another order. */
function savedAgain(file) {
  const sortKeys = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;
  return `\ufeff${JSON.stringify(JSON.parse(file), sortKeys, '\t').replaceAll('\n', '\r\n')}`;
}

test('a collector changes phones', async ({ page: oldPhone, browser }) => {
  test.slow();
  const newPhone = await browser.newPage({ colorScheme: 'dark' });
  let firstFile;

  await test.step('collects over several days', async () => {
    await visit(oldPhone, '2024-07-01', HOUSE, 'He wrote by the biliard table');
    await visit(oldPhone, '2024-07-02', BRIDGE, 'Walk it at dusk 🌉');
    await visit(oldPhone, '2024-07-03', HOUSE, 'Marked by mistake');
    await edit(oldPhone, 'biliard', {
      takeaway: 'He wrote by the billiard table',
      style: 'Stick and Eastlake',
      era: 'Antebellum',
    });
    await edit(oldPhone, 'dusk', { style: 'Truss Bridge', era: 'Gilded Age' });
    await rowsOf(oldPhone).filter({ hasText: 'by mistake' }).click();
    await oldPhone.getByTestId('delete-visit').click();
    await oldPhone.getByTestId('confirm').click();
    await expect(rowsOf(oldPhone)).toHaveText([/July 2, 2024/, /Eastlake.*billiard/]);
    await expect(countersOf(oldPhone)).toHaveText(['2', '2', '2']);
    firstFile = await exportPassport(oldPhone);
  });

  await test.step('picks the wrong files, then the right one twice', async () => {
    await newPhone.goto('/passport');
    await expectImport(newPhone, 'name,date\nMill,2024-03-04', 'not a passport');
    await expectImport(newPhone, '['.repeat(1_000_000), 'nested too deeply');
    await expectImport(newPhone, firstFile.slice(0, -40), 'cut off');
    await expectImport(newPhone, firstFile, '2 visits added.');
    await expectImport(newPhone, savedAgain(firstFile), 'already in your passport');
    await expect(countersOf(newPhone)).toHaveText(['2', '2', '2']);
  });

  await test.step('uses both phones, and merges each into the other', async () => {
    await visit(newPhone, '2024-07-05', ALAMO, 'Smaller than I thought');
    await edit(newPhone, 'dusk', { date: '6/30/24' });
    await visit(oldPhone, '2024-07-05', ALAMO, 'The hump came later');
    await edit(oldPhone, 'dusk', { style: 'Egyptian Revival' });

    await expectImport(newPhone, await exportPassport(oldPhone), '2 visits updated');
    await expectImport(oldPhone, await exportPassport(newPhone), '2 visits updated');
    await expectImport(newPhone, firstFile, 'nothing newer than your passport');
    for (const phone of [oldPhone, newPhone]) {
      await expect(rowsOf(phone)).toHaveText([
        /(?=.*Smaller)(?=.*hump)/s,
        /billiard/,
        /June 30.*Egyptian/s,
      ]);
    }
  });

  await test.step('keeps and edits a visit whose place has left the register', async () => {
    const delisted = exportedVisit(1, { placeId: '00000000', placeName: 'Old Mill' });
    await expectImport(newPhone, passportJson([delisted]), '1 visit added.');
    await rowsOf(newPhone).last().click();
    await expect(newPhone.getByText('no longer in the atlas')).toBeVisible();
    await fillInVisit(newPhone, { takeaway: 'Gone now' });
    await expect(newPhone).toHaveURL(/passport$/);
    await newPhone.reload();
    await expect(rowsOf(newPhone).last()).toContainText(/Old Mill.*Gone now/s);
  });

  await newPhone.close();
});
