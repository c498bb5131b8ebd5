const NEEDS_A_PHONE = /\/(device\/connection|storage\/settings)\.js$/;

/** A Node resolve hook that swaps the two services which need a phone for offDevice.js. */
export function resolve(specifier, context, nextResolve) {
  const offDevice = new URL('offDevice.js', import.meta.url).href;
  return nextResolve(NEEDS_A_PHONE.test(specifier) ? offDevice : specifier, context);
}
