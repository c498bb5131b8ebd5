import PropTypes from 'prop-types';
import SystemSettingsButton from '../common/SystemSettingsButton.js';
import Button from '../common/Button.js';
import EmptyState from '../common/EmptyState.js';
import Page from '../common/Page.js';
import Progress from '../common/Progress.js';

const STATES = {
  unasked: {
    title: 'See the places around you',
    detail: 'Your position stays on this device.',
    action: 'Use my position',
  },
  failed: {
    title: 'Your position could not be found',
    detail: 'Check that location is on. It works best under open sky.',
    action: 'Try again',
  },
  denied: {
    title: 'Location is off for this app',
    detail: 'Allow it in the system settings to see what is near you.',
  },
};

export default function NoPosition({ status, onRequest }) {
  const state = STATES[status];
  return (
    <Page>
      {state ? (
        <EmptyState icon="navigate-outline" title={state.title} detail={state.detail}>
          {state.action ? (
            <Button label={state.action} onPress={onRequest} />
          ) : (
            <SystemSettingsButton />
          )}
        </EmptyState>
      ) : (
        <Progress label="Finding your position" />
      )}
    </Page>
  );
}

NoPosition.propTypes = {
  status: PropTypes.string.isRequired,
  onRequest: PropTypes.func.isRequired,
};
