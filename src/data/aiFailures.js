/**
 * Every way in which a call to a provider can fail. `seeSettings` marks those that another key or
 * model may cure.
 */
export const AI_FAILURES = {
  keyRefused: { message: 'Key was refused', seeSettings: true },
  noCredit: { message: 'Your provider account is out of credit or quota', seeSettings: true },
  busy: { message: 'Provider busy, try again shortly' },
  offline: { message: 'Needs a connection' },
  timeout: { message: 'Needs a connection' },
  modelGone: { message: 'This model is no longer offered', seeSettings: true },
  fileUnusable: { message: 'The provider could not use the file' },
  rejected: { message: 'The provider did not accept the request', seeSettings: true },
  refusal: { message: 'The model declined to answer' },
  cutShort: { message: 'The reply was cut short' },
  unparseable: { message: 'The reply could not be read' },
  cancelled: { message: 'Cancelled' },
};
