import { usePosition } from '../../hooks/nearby/usePosition.js';
import { styles } from '../../styles/SearchResults_styles.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';

const PROBLEMS = {
  denied: 'To find what is near you, allow location for this app in the system settings.',
  failed: 'Your position could not be found, so these are from anywhere.',
};

/** For a search that ends in "near me" while the position is unknown. */
export default function AskForPosition() {
  const { status, requestPosition } = usePosition();
  return (
    <>
      {status in PROBLEMS && (
        <AppText variant="caption" aria-live="polite" style={styles.summary}>
          {PROBLEMS[status]}
        </AppText>
      )}
      {status !== 'denied' && (
        <Button
          variant="plain"
          icon="navigate-outline"
          label="Use my position"
          busy={status === 'locating'}
          onPress={requestPosition}
          testID="search-locate"
        />
      )}
    </>
  );
}
