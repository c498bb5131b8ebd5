/**
 * Every way in which a call to a provider can fail. `seeSettings` marks those that another key or
 * model may cure, and `passes` those that say how things stand with the provider, which can change.
 */
export const AI_FAILURES = {
  keyRefused: { message: 'Key was refused', seeSettings: true },
  noCredit: {
    message: 'Your provider account is out of credit or quota',
    seeSettings: true,
    passes: true,
  },
  busy: { message: 'Provider busy, try again shortly', passes: true },
  offline: { message: 'Needs a connection', passes: true },
  timeout: { message: 'Needs a connection' },
  modelGone: { message: 'This model is no longer offered', seeSettings: true, passes: true },
  fileUnusable: { message: 'The provider could not use the file' },
  rejected: { message: 'The provider did not accept the request', seeSettings: true, passes: true },
  refusal: { message: 'The model declined to answer' },
  cutShort: { message: 'The reply was cut short' },
  unparseable: { message: 'The reply could not be read' },
  cancelled: { message: 'Cancelled', tone: 'info' },
};

export const MAY_BE_BILLED = 'The request had already been sent, so it may still be billed.';
