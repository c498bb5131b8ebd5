const MESSAGES = {
  newer:
    'Your saved data comes from a newer release. Update the app to open it; nothing was changed.',
  otherTab: 'The atlas is open in another tab. Close that tab, then try again.',
  late: 'Your saved data took too long to open, and has been left as it is. Start the app again.',
  unreadable: 'Your saved data could not be opened. It has been left as it is.',
  notSaved: 'This could not be saved. Free some space on the device and try again.',
};

/** A failure of the user database or the download store, with a message fit to show. */
export class StorageError extends Error {
  name = 'StorageError';

  constructor(kind, cause) {
    super(MESSAGES[kind], { cause });
    this.kind = kind;
  }
}
