import PropTypes from 'prop-types';
import { PROVIDER_IDS } from '../../data/providers.js';

export const settingsShape = PropTypes.shape({
  provider: PropTypes.oneOf(PROVIDER_IDS).isRequired,
  model: PropTypes.string.isRequired,
  keyPresent: PropTypes.bool.isRequired,
  lastKeyTest: PropTypes.oneOf(['ok', 'invalid', 'untested']).isRequired,
});
