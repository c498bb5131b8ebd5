import { AI_FAILURES } from '../../data/aiFailures.js';

/** A failed call: a `kind` from AI_FAILURES, its message, and the provider's `reason` or null. */
export class AiFailure extends Error {
  name = 'AiFailure';
  at = Date.now();

  constructor(kind, reason = null) {
    super(AI_FAILURES[kind].message);
    this.kind = kind;
    this.reason = reason;
  }
}
