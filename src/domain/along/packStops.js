// The register holds nearly half a million stops, so each is packed into about two and a half bytes:
// its place's index among its state's places, its tenths of a mile off the road, and one bit that
// says whether a new mile follows.
const OFF_BITS = 6;
const MILE_BITS = 11;
const LAST_MILE = 2 ** MILE_BITS - 1;

const indexBits = (placeCount) => 32 - Math.clz32(placeCount);

/** `stops` are `{ index, mile, tenthsOff }` in whole numbers, with `index` below `placeCount`. */
export function packStops(stops, placeCount) {
  const bytes = [];
  let [held, heldBits] = [0, 0];
  function write(value, bits) {
    held |= value << heldBits;
    for (heldBits += bits; heldBits >= 8; heldBits -= 8) {
      bytes.push(held & 255);
      held >>>= 8;
    }
  }

  let previousMile = 0;
  for (const { index, mile, tenthsOff } of stops) {
    write(index, indexBits(placeCount));
    write(tenthsOff, OFF_BITS);
    write(Number(mile !== previousMile), 1);
    if (mile !== previousMile) write(Math.min(mile, LAST_MILE), MILE_BITS);
    previousMile = mile;
  }
  write(0, 7);
  return Uint8Array.from(bytes);
}

export function unpackStops(bytes, stopCount, placeCount) {
  let [next, held, heldBits] = [0, 0, 0];
  function read(bits) {
    for (; heldBits < bits; heldBits += 8) held |= bytes[next++] << heldBits;
    const value = held & ((1 << bits) - 1);
    held >>>= bits;
    heldBits -= bits;
    return value;
  }

  let mile = 0;
  return Array.from({ length: stopCount }, () => {
    const index = read(indexBits(placeCount));
    const tenthsOff = read(OFF_BITS);
    if (read(1)) mile = read(MILE_BITS);
    return { index, mile, tenthsOff };
  });
}
