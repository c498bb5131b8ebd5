// The register holds nearly half a million stops, so each is packed into about two and a half bytes:
// its place's index among its state's places, its tenths of a mile off the road, and one bit that
// says whether a new mile follows. A mile has a bit for whether the road there is a guess.
const OFF_BITS = 6;
const MILE_BITS = 11;
const LAST_MILE = 2 ** MILE_BITS - 1;

const indexBits = (placeCount) => 32 - Math.clz32(placeCount);

/** `stops` are `{ index, mile, tenthsOff, isGuess }` in whole numbers, `index` below `placeCount`. */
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

  let previous = { mile: 0, isGuess: false };
  for (const stop of stops) {
    const isNewMile = stop.mile !== previous.mile || stop.isGuess !== previous.isGuess;
    write(stop.index, indexBits(placeCount));
    write(stop.tenthsOff, OFF_BITS);
    write(Number(isNewMile), 1);
    if (isNewMile) {
      write(Math.min(stop.mile, LAST_MILE), MILE_BITS);
      write(Number(stop.isGuess), 1);
    }
    previous = stop;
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

  let [mile, isGuess] = [0, false];
  return Array.from({ length: stopCount }, () => {
    const index = read(indexBits(placeCount));
    const tenthsOff = read(OFF_BITS);
    if (read(1)) {
      mile = read(MILE_BITS);
      isGuess = read(1) === 1;
    }
    return { index, mile, tenthsOff, isGuess };
  });
}
