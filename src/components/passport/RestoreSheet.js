import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../styles/Passport_styles.js';
import { formatCount } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Sheet from '../common/Sheet.js';

const LOSSES_AT_ONCE = 20;

function Loss({ loss, restoring }) {
  const styles = useStyles();
  const isRestored = restoring.restored.has(loss);
  const hasFailed = restoring.error && restoring.attempted.includes(loss);
  const label = isRestored ? 'Restored' : hasFailed ? 'Not restored. Try again' : 'Restore';
  return (
    <View style={styles.loss}>
      <AppText variant="name">{loss.title}</AppText>
      <AppText color="muted">{loss.parts.join('\n')}</AppText>
      <Button
        label={label}
        aria-label={`${label}: ${loss.title}`}
        icon={isRestored ? 'checkmark' : 'arrow-undo-outline'}
        variant="outlined"
        style={styles.start}
        disabled={isRestored || restoring.isPending}
        onPress={() => restoring.restore([loss])}
        testID={`restore-${loss.copy.id}`}
      />
    </View>
  );
}

Loss.propTypes = { loss: PropTypes.object.isRequired, restoring: PropTypes.object.isRequired };

/** Visits and lists that an import left out or replaced. `left` are those not restored yet. */
export default function RestoreSheet({ title, losses, left, restoring, onClose }) {
  const [shown, setShown] = useState(LOSSES_AT_ONCE);
  return (
    <Sheet title={title} onClose={onClose} testID="restore-sheet">
      <AppText>
        Restore brings back what is named here. Takeaways and places added since are kept.
      </AppText>
      {restoring.error && (
        <Notice tone="danger" title="Nothing was restored" detail={restoring.error.message} />
      )}
      {losses.length > 1 && (
        <Button
          label={`Restore all (${formatCount(left.length)})`}
          disabled={left.length === 0 || restoring.isPending}
          onPress={() => restoring.restore(left, { onSuccess: onClose })}
          testID="restore-all"
        />
      )}
      {losses.slice(0, shown).map((loss) => (
        <Loss key={loss.kind + loss.copy.id} loss={loss} restoring={restoring} />
      ))}
      {losses.length > shown && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setShown(shown + LOSSES_AT_ONCE)}
        />
      )}
    </Sheet>
  );
}

RestoreSheet.propTypes = {
  title: PropTypes.string.isRequired,
  losses: PropTypes.array.isRequired,
  left: PropTypes.array.isRequired,
  restoring: PropTypes.object.isRequired,
  onClose: PropTypes.func.isRequired,
};
