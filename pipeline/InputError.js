/** A fault in what the maintainer supplied. The command line prints its message and nothing else. */
export class InputError extends Error {
  name = 'InputError';
}
