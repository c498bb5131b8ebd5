/** A fault in the files or replies that were supplied. The command line prints its message and nothing else. */
export class InputError extends Error {
  name = 'InputError';
}
