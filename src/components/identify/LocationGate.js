import PropTypes from 'prop-types';
import SystemSettingsButton from '../common/SystemSettingsButton.js';
import Button from '../common/Button.js';
import EmptyState from '../common/EmptyState.js';
import Page from '../common/Page.js';

const PURPOSE = 'Your position tells which listed places lie ahead of you. It is never sent.';

/** Shows its children once the user has allowed location. */
export default function LocationGate({ location, children }) {
  const isDenied = location.status === 'denied';
  if (!isDenied && location.status !== 'unasked') return children;
  return (
    <Page>
      <EmptyState
        icon="location-outline"
        title={isDenied ? 'Identify is unavailable without location' : 'This needs your location'}
        detail={PURPOSE}
        testID={`location-${location.status}`}
      >
        {isDenied ? (
          <SystemSettingsButton />
        ) : (
          <Button
            label="Allow location"
            onPress={location.requestPosition}
            testID="identify-allow-location"
          />
        )}
      </EmptyState>
    </Page>
  );
}

LocationGate.propTypes = {
  location: PropTypes.shape({
    status: PropTypes.string.isRequired,
    requestPosition: PropTypes.func.isRequired,
  }).isRequired,
  children: PropTypes.node,
};
