import axe from 'axe-core';
import { expect } from '@playwright/test';
import { TOUCH_TARGET } from '../../src/theme/sizes.js';

const SERIOUS = ['serious', 'critical'];

async function seriousFindings(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => SERIOUS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function smallTargets(smallest) {
  const roles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider'];
  const selector = ['input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility())
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < smallest;
    })
    .map((control) => `too small: ${control.ariaLabel ?? control.textContent}`);
}

/** Text that leaves the screen sideways or is clipped, other than in a field or something that scrolls. */
function cutOffText() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]:not(input)')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const isOutside = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
      return isOutside || text.scrollWidth > text.clientWidth + 1;
    })
    .map((text) => `cut off: ${text.textContent.slice(0, 60)}`);
}

/** No serious axe finding, no target under 44 points and no text cut off, on what is on screen. */
export async function expectAccessible(page) {
  // Contrast is measured wrongly while a sheet fades in, so this is given time to settle.
  await expect
    .poll(async () => [
      ...(await seriousFindings(page)),
      ...(await page.evaluate(smallTargets, TOUCH_TARGET)),
      ...(await page.evaluate(cutOffText)),
    ])
    .toEqual([]);
}

/** The hardest case: a 320-point screen with text at 200%. */
export async function enlargeTextOnSmallPhone(page) {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
}
