const CELL = 3;
const STRIDE = 3;

/** Keeps track of what is taken on a canvas. Boxes are in points, and outside it nothing is free. */
export function createRoom(width, height) {
  const [columns, rows] = [Math.ceil(width / CELL), Math.ceil(height / CELL)];
  const taken = new Uint8Array(columns * rows);

  function takeRow(row, left, right) {
    if (row < 0 || row >= rows || right < 0) return;
    const start = row * columns;
    const from = Math.max(0, Math.floor(left / CELL));
    taken.fill(1, start + from, start + Math.min(columns, Math.ceil(right / CELL)));
  }

  return {
    isFree(left, top, right, bottom) {
      if (left < 0 || top < 0 || right > width || bottom > height) return false;
      const from = Math.floor(left / CELL);
      const to = Math.ceil(right / CELL) - 1;
      const lastRow = Math.ceil(bottom / CELL) - 1;
      // Nothing that is taken is under three cells across, so every third cell and the last will do.
      for (let row = Math.floor(top / CELL); row < lastRow + STRIDE; row += STRIDE) {
        const start = (row < lastRow ? row : lastRow) * columns;
        for (let column = from; column < to; column += STRIDE) {
          if (taken[start + column]) return false;
        }
        if (taken[start + to]) return false;
      }
      return true;
    },
    take(left, top, right, bottom) {
      for (let row = Math.floor(top / CELL); row < bottom / CELL; row += 1)
        takeRow(row, left, right);
    },
    takeDisc(x, y, radius) {
      for (let row = Math.floor((y - radius) / CELL); row < (y + radius) / CELL; row += 1) {
        const half = Math.sqrt(radius ** 2 - ((row + 0.5) * CELL - y) ** 2);
        if (half > CELL) takeRow(row, x - half, x + half);
      }
    },
  };
}
