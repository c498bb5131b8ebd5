import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../styles/Passport_styles.js';
import { formatDate } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import ConfirmNotice from '../common/ConfirmNotice.js';
import Wrap from '../common/Wrap.js';

/** One visit or list of a review. A failure shows on its button too, as the sheet may be scrolled. */
export default function Loss({ loss, review: { restoring, dismissing }, isBusy }) {
  const styles = useStyles();
  const [isAsking, setIsAsking] = useState(false);
  function control(mutation, name, retryName) {
    const label = mutation.error && mutation.variables === loss ? retryName : name;
    const testID = `${name.toLowerCase()}-${loss.copy.id}`;
    return { label, 'aria-label': `${label}: ${loss.title}`, disabled: isBusy, testID };
  }
  function dismiss() {
    setIsAsking(false);
    dismissing.mutate(loss);
  }
  return (
    <View style={styles.loss}>
      <AppText variant="name">{loss.title}</AppText>
      <AppText color="muted">{loss.parts.join('\n')}</AppText>
      {loss.importedAt && (
        <AppText variant="caption" color="muted">
          From before the import of {formatDate(loss.importedAt)}
        </AppText>
      )}
      {isAsking ? (
        <ConfirmNotice
          title="Dismiss this copy?"
          detail="It cannot be restored afterwards."
          confirmLabel="Dismiss"
          onConfirm={dismiss}
          onCancel={() => setIsAsking(false)}
          testID={`dismiss-${loss.copy.id}`}
        />
      ) : (
        <Wrap>
          <Button
            icon="arrow-undo-outline"
            variant="outlined"
            onPress={() => restoring.mutate(loss)}
            {...control(restoring, 'Restore', 'Not restored. Try again')}
          />
          {dismissing && (
            <Button
              variant="plain"
              onPress={() => setIsAsking(true)}
              {...control(dismissing, 'Dismiss', 'Not dismissed. Try again')}
            />
          )}
        </Wrap>
      )}
    </View>
  );
}

Loss.propTypes = {
  loss: PropTypes.object.isRequired,
  review: PropTypes.object.isRequired,
  isBusy: PropTypes.bool.isRequired,
};
