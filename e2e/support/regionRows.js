import { shown } from './test.js';

/** Scrolls the visible Browse list to its end, and returns each row's name and count in order. */
export function readRegionRows(page) {
  return shown(page.getByTestId('browse-list')).evaluate(async (list) => {
    const labels = new Set();
    const nextFrame = () => new Promise(requestAnimationFrame);
    const rows = () => [
      ...list.querySelectorAll('[data-testid^=state-row], [data-testid^=town-row]'),
    ];
    // The list is over when its last row is at the bottom and no more arrive.
    for (
      let stillSince = performance.now();
      performance.now() - stillSince < 4000;
      await nextFrame()
    ) {
      const seen = labels.size;
      rows().forEach((row) => labels.add(row.ariaLabel));
      if (labels.size > seen) stillSince = performance.now();
      rows().at(-1).scrollIntoView({ block: 'start' });
    }
    return [...labels].map((label) => {
      const [, name, count] = label.match(/^(.*), ([\d,]+) places?$/);
      return { name, count: Number(count.replaceAll(',', '')) };
    });
  });
}

export const totalOf = (rows) => rows.reduce((sum, { count }) => sum + count, 0);
