import PropTypes from 'prop-types';
import { AI_FAILURES } from '../../data/aiFailures.js';
import { useHasLapsed } from '../../hooks/ai/useHasLapsed.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';
import OpenSettingsButton from './OpenSettingsButton.js';

/**
 * Any error with a message fit to show, and what can be done, for as long as its cause may stand.
 * Children are further actions.
 */
export default function AiFailureNotice({ failure, onRetry, isInSettings, children }) {
  const hasLapsed = useHasLapsed();
  const { seeSettings, tone = 'danger' } = AI_FAILURES[failure.kind] ?? {};
  const offersSettings = seeSettings && !isInSettings;
  // Settings shows failures of keys that are not the saved one.
  if (hasLapsed(failure) && !isInSettings) return null;
  return (
    <Notice tone={tone} title={failure.message} detail={failure.reason} testID="ai-failure">
      {(offersSettings || onRetry || children) && (
        <Wrap>
          {offersSettings && <OpenSettingsButton testID="ai-failure-settings" />}
          {onRetry && (
            <Button
              label="Retry"
              icon="refresh"
              variant="outlined"
              onPress={() => onRetry()}
              testID="ai-retry"
            />
          )}
          {children}
        </Wrap>
      )}
    </Notice>
  );
}

AiFailureNotice.propTypes = {
  failure: PropTypes.shape({
    message: PropTypes.string.isRequired,
    kind: PropTypes.string,
    reason: PropTypes.string,
  }).isRequired,
  onRetry: PropTypes.func,
  isInSettings: PropTypes.bool,
  children: PropTypes.node,
};
