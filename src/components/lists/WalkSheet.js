import PropTypes from 'prop-types';
import { useStandingPlace } from '../../hooks/lists/useStandingPlace.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Sheet from '../common/Sheet.js';
import SystemSettingsButton from '../common/SystemSettingsButton.js';
import { placeShape } from '../place/placeShape.js';

const FAILURES = {
  denied: {
    title: 'Location is off for this app',
    detail: 'Allow it in the system settings, or start from the first stop.',
  },
  failed: {
    title: 'Your position could not be found',
    detail: 'Try again under open sky, or start from the first stop.',
  },
};

/** Asks where a walk starts: here, or, for a day that is planned from home, at `first`. */
export default function WalkSheet({ first, changes, onClose }) {
  const standing = useStandingPlace((position) => changes.walkFromPosition(position).then(onClose));
  return (
    <Sheet title="Walking order" onClose={onClose} testID="walk-sheet">
      <AppText>
        Puts the stops in a short order. It measures straight lines, so it knows nothing of streets,
        rivers or fences.
      </AppText>
      {standing.failure && (
        <Notice tone="danger" {...FAILURES[standing.failure]}>
          {standing.failure === 'denied' && <SystemSettingsButton />}
        </Notice>
      )}
      <Button
        label="Start where I am"
        icon="navigate"
        busy={standing.isAsking}
        onPress={standing.ask}
        testID="walk-from-here"
      />
      <Button
        label={`Start at ${first.name}`}
        variant="outlined"
        onPress={() => changes.walkFromFirst().then(onClose)}
        testID="walk-from-first"
      />
    </Sheet>
  );
}

WalkSheet.propTypes = {
  first: placeShape.isRequired,
  changes: PropTypes.object.isRequired,
  onClose: PropTypes.func.isRequired,
};
