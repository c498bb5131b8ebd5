import { districtsContaining } from '../src/services/register/map/districts.js';
import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { expect, shown, test } from './support/test.js';
import { fingersOn } from './support/touch.js';

test('the wheel and a double tap zoom, and a drag from a pin does not press it', async ({
  page,
}) => {
  await page.goto('/map/show?place=66000523');
  await page.getByTestId('map-card-close').click();
  const pin = page.getByTestId('map-pin-66000523');
  await pin.hover();
  const before = await pin.boundingBox();
  await page.mouse.down();
  await page.mouse.move(before.x - 60, before.y, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await pin.boundingBox()).x).toBeLessThan(before.x - 40);
  await expect(page.getByTestId('map-card')).toBeHidden();

  const scale = page.getByTestId('map-scale');
  await expect(scale).toHaveText('500 ft');
  await page.mouse.dblclick(200, 200);
  await expect(scale).toHaveText('200 ft');
  await page.mouse.wheel(0, 400);
  await expect(scale).toHaveText('500 ft');
});

for (const [gesture, from, to] of [
  ['a long drag', [[150, 160]], [[150, 760]]],
  [
    'a wide pinch',
    [
      [30, 450],
      [310, 450],
    ],
    [
      [150, 450],
      [200, 450],
    ],
  ],
]) {
  test(`${gesture} is drawn before the fingers lift`, async ({ page }) => {
    await page.goto('/map/show?state=PA');
    const map = page.getByTestId('bundled-map');
    const screen = await map.boundingBox();
    const subtitle = page.getByText(/places? in view/);
    const count = await subtitle.textContent();
    await (await fingersOn(page)).slide(from, to);
    await expect(subtitle).not.toHaveText(count);
    await expect(async () => {
      const drawing = await map.locator('svg').boundingBox();
      expect(drawing.y).toBeLessThanOrEqual(screen.y);
      expect(drawing.y + drawing.height).toBeGreaterThanOrEqual(screen.y + screen.height);
    }).toPass({ timeout: 20_000 });
  });
}

test('a pin low on the screen moves clear of its card', async ({ page }) => {
  await page.goto('/map/show?place=66000523');
  await page.getByTestId('map-card-close').click();
  await page.mouse.move(150, 200);
  await page.mouse.down();
  await page.mouse.move(150, 480, { steps: 8 });
  // Coming to rest first, so that the map does not coast.
  await page.mouse.move(150, 481, { steps: 30 });
  await page.mouse.up();
  const pin = page.getByTestId('map-pin-66000523');
  await pin.click();
  const card = await page.getByTestId('map-card').boundingBox();
  await expect.poll(async () => (await pin.boundingBox()).y + 44).toBeLessThan(card.y);
});

test('the map, its card and its list are accessible', async ({ page }) => {
  await page.goto('/map/show?place=66000277');
  await expect(page.getByTestId('map-card')).toContainText('Approximate outline');
  await expectAccessible(page);
  await enlargeTextOnSmallPhone(page);
  await expectAccessible(page);
  await page.getByTestId('map-zoom-out').click();
  await page.getByTestId('map-list').click();
  await expect(shown(page.getByTestId('place-row-66000277'))).toBeVisible();
  await expectAccessible(page);
});

test('places that share a spot open as a list', async ({ page, register }) => {
  const spot = register.get(`
    SELECT min(id) AS id, count(*) AS count FROM Place WHERE lat IS NOT NULL
    GROUP BY lat, lon ORDER BY count DESC LIMIT 1`);
  test.skip(spot.count < 2, 'No two places of this register share a spot.');
  await page.goto(`/map/show?place=${spot.id}`);
  // Close enough that its neighbours have parted from it.
  for (let step = 0; step < 3; step += 1) await page.getByTestId('map-zoom-in').click();
  await page.getByRole('button', { name: `Cluster of ${spot.count} places` }).click();
  await expect(page.getByTestId('map-list-screen')).toContainText(`${spot.count} places`);
});

const boxOf = (page, testID) => page.getByTestId('map-area').getByTestId(testID).boundingBox();
const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

for (const link of ['state=NV&road=US 95', 'state=PA', 'state=VA']) {
  test(`no name lies under the filters or the buttons at ${link}`, async ({ page }) => {
    await page.goto(`/map/show?${link}`);
    await expect(page.getByTestId('map-layer-land')).toBeAttached();
    const testIDs = ['filter-bar', 'map-layers', 'map-regions', 'map-list', 'map-locate'];
    const controls = await Promise.all(testIDs.map((testID) => boxOf(page, testID)));
    const names = await page
      .getByTestId(/^map-label-/)
      .evaluateAll((all) =>
        all.map((name) => [name.textContent, name.getBoundingClientRect().toJSON()]),
      );
    expect(names.length).toBeGreaterThan(0);
    // Letters do not reach the edges of their line.
    const isCovered = ([, box]) =>
      controls.some((control) =>
        overlap(control, { ...box, y: box.y + 3, height: box.height - 6 }),
      );
    expect(names.filter(isCovered).map(([text]) => text)).toEqual([]);
  });
}

for (const textSize of ['100%', '200%']) {
  test(`at 320x568 with ${textSize} text, no control covers another or the district`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/map/show?place=66000277');
    await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    const parts = ['shape-66000277', 'layers', 'list', 'locate', 'zoom-in', 'zoom-out', 'card'];
    await expect(async () => {
      const testIDs = ['filter-bar', ...parts.map((part) => `map-${part}`)];
      const boxes = await Promise.all(testIDs.map((testID) => boxOf(page, testID)));
      const covered = testIDs.filter((_, at) =>
        boxes.slice(0, at).some((box) => overlap(box, boxes[at])),
      );
      expect(covered).toEqual([]);
    }).toPass({ timeout: 20_000 });
  });
}

for (const [width, height] of [
  [320, 568],
  [375, 667],
  [390, 844],
]) {
  test(`at ${width}x${height} the first view counts the whole mainland, and no control covers it`, async ({
    page,
    register,
  }) => {
    await page.setViewportSize({ width, height });
    await page.goto('/map');
    await expect(page.getByTestId('map-layer-land')).toBeAttached();
    const { count } = register.get(
      'SELECT count(*) AS count FROM Place WHERE lat BETWEEN 24 AND 50 AND lon BETWEEN -125 AND -66',
    );
    const subtitle = await page.getByText(/places in view/).textContent();
    expect(Number(subtitle.replace(/\D/g, ''))).toBeGreaterThanOrEqual(count);
    const [controls, markers] = await Promise.all(
      [/^map-(inset|zoom)-/, /^map-(cluster|pin-)/].map((testID) =>
        page
          .getByTestId(testID)
          .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON())),
      ),
    );
    expect(
      markers.filter((marker) => controls.some((control) => overlap(control, marker))),
    ).toEqual([]);
  });
}

test('“List this area” stays in sight, with every region on offer', async ({ page }) => {
  await page.goto('/map');
  await page.getByTestId('map-regions').click();
  await page.getByTestId('map-region-UM').click();
  await expect(page.getByTestId('map-list')).toBeInViewport({ ratio: 1 });
});

test('where districts overlap, a tap offers each of them', async ({ page, register }) => {
  const inside = register
    .all("SELECT lat, lon FROM Place WHERE stateCode = 'DC' AND boundary IS NOT NULL")
    .map(({ lat, lon }) => ({ lat: lat + 0.0006, lon }))
    .find((position) => districtsContaining(register, position).length === 2);
  test.skip(!inside, 'No two districts of this register overlap there.');
  const [smaller, larger] = districtsContaining(register, inside);
  await page.goto(`/map/show?lat=${inside.lat}&lon=${inside.lon}`);
  for (let step = 0; step < 3; step += 1) await page.getByTestId('map-zoom-in').click();
  await page.getByTestId('map-chosen').click({ force: true });
  await expect(page.getByTestId('map-card')).toContainText(smaller.name);
  await page.getByTestId(`map-also-${larger.refNumber}`).click();
  await expect(page.getByTestId('map-card')).toContainText(larger.name);
  await expect(page.getByTestId(`map-also-${smaller.refNumber}`)).toBeVisible();
});
