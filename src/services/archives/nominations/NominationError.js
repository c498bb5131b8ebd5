const FAILURES = {
  unreachable: { message: 'The archives could not be reached. Check your connection.' },
  timeout: { message: 'The archives took too long to answer.' },
  cutOff: { message: 'The download stopped before the end of the file.' },
  blocked: { message: 'The archives sent a web page in place of the file. They may be busy.' },
  unavailable: { message: 'The archives are not answering properly just now.' },
  damaged: { message: 'The file that the archives sent is damaged and could not be read.' },
  readerMissing: { message: 'The PDF reader could not be loaded. Check your connection.' },
  declined: { message: 'The nomination is a large file, and was not downloaded.' },
  cancelled: { message: 'The download was cancelled.' },
  tooLarge: {
    message: 'This file is too large to read in the app. Open the original in your browser.',
    isLasting: true,
  },
  locked: { message: 'This file is locked with a password.', isLasting: true },
  noFile: { message: 'The archives have no file for this place.', isLasting: true },
};

const LOST_SIGNAL = ['unreachable', 'timeout', 'cutOff', 'readerMissing'];

/** Why a nomination could not be had: a `kind` from FAILURES, a message fit to show, `canRetry`. */
export class NominationError extends Error {
  name = 'NominationError';

  constructor(kind, cause) {
    super(FAILURES[kind].message, { cause });
    this.kind = kind;
    this.canRetry = !FAILURES[kind].isLasting;
    this.canResume = LOST_SIGNAL.includes(kind);
  }
}
