const STEPS = 20;

/** Real touches. `slide(from, to)` puts fingers down at `[x, y]` points, moves them, and holds. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
  return {
    async slide(from, to) {
      await send('touchStart', from);
      for (let step = 1; step <= STEPS; step += 1) {
        const along = (point, finger) =>
          point.map((start, axis) => start + ((to[finger][axis] - start) * step) / STEPS);
        await send('touchMove', from.map(along));
      }
    },
    lift: () => send('touchEnd', []),
  };
}
