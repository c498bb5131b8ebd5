import PropTypes from 'prop-types';
import { AI_FAILURES } from '../../data/aiFailures.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';
import OpenSettingsButton from './OpenSettingsButton.js';

/** An AiFailure, or any error with a message fit to show, and what can be done about it. */
export default function AiFailureNotice({ failure, onRetry, isInSettings }) {
  const { seeSettings, isFinal } = AI_FAILURES[failure.kind] ?? {};
  return (
    <Notice tone="danger" title={failure.message} detail={failure.reason} testID="ai-failure">
      <Wrap>
        {seeSettings && !isInSettings && <OpenSettingsButton testID="ai-failure-settings" />}
        {onRetry && !isFinal && (
          <Button
            label="Retry"
            icon="refresh"
            variant="outlined"
            onPress={() => onRetry()}
            testID="ai-retry"
          />
        )}
      </Wrap>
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
};
