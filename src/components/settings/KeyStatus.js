import PropTypes from 'prop-types';
import { AI_FAILURES } from '../../data/aiFailures.js';
import { PROVIDERS } from '../../data/providers.js';
import Notice from '../common/Notice.js';
import { settingsShape } from './settingsShape.js';

const OLD_KEY_KEPT = 'Your saved key is kept. To save the new one untested, remove it first.';

function describe({ provider, model, lastKeyTest }, { isPending, error, models, wasOfNewKey }) {
  const { name } = PROVIDERS[provider];
  if (isPending) return { title: 'Testing the key', detail: `Asking ${name} for its models.` };
  if (error) {
    const detail = [error.reason, wasOfNewKey && OLD_KEY_KEPT].filter(Boolean).join('\n');
    return { tone: 'danger', title: error.message, detail };
  }
  if (lastKeyTest === 'invalid') {
    const detail = 'Paste a new key, or test this one again to see the reason.';
    return { tone: 'danger', title: AI_FAILURES.keyRefused.message, detail };
  }
  if (lastKeyTest === 'untested') {
    return { title: 'Key saved', detail: 'It has not been tested yet. Testing is free.' };
  }
  if (models && !models.some(({ id }) => id === model)) {
    return {
      title: 'Key accepted',
      detail: `${name} does not list ${model}. Choose a model below.`,
    };
  }
  const detail = 'Your account with the provider also needs credit or a free quota.';
  return { tone: 'success', title: 'Key accepted', detail };
}

/** What is known of the saved key: the test just made, or else `lastKeyTest`. */
export default function KeyStatus({ settings, testing }) {
  return <Notice {...describe(settings, testing)} testID="key-status" />;
}

KeyStatus.propTypes = { settings: settingsShape.isRequired, testing: PropTypes.object.isRequired };
