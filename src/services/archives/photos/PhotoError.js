const MESSAGES = {
  offline: 'Photos need a connection',
  notAnswering: 'The Library of Congress is not answering',
  notFound: 'The Library of Congress could not find its survey of this place',
  timeout: 'The Library of Congress took too long to answer',
  cutOff: 'The reply from the Library of Congress was cut off',
  blocked: 'The Library of Congress is turning requests away',
  cancelled: 'The request for photos was cancelled',
};

/** Why the Library gave no photos, with a message fit to show. `blocked` has a `resumesAt` time. */
export class PhotoError extends Error {
  name = 'PhotoError';

  constructor(kind, resumesAt) {
    super(MESSAGES[kind]);
    this.kind = kind;
    this.resumesAt = resumesAt;
  }
}
