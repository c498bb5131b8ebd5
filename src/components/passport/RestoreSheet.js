import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/Passport_styles.js';
import { formatCount } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import List from '../common/List';
import Notice from '../common/Notice.js';
import Sheet from '../common/Sheet.js';

function Loss({ loss, restoring }) {
  const styles = useStyles();
  const isRestored = restoring.restored.has(loss);
  const label = isRestored ? 'Restored' : 'Restore';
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
  const styles = useStyles();
  return (
    <Sheet title={title} onClose={onClose} scrolls={false} testID="restore-sheet">
      {restoring.error && (
        <View style={styles.summary}>
          <Notice tone="danger" title="Nothing was restored" detail={restoring.error.message} />
        </View>
      )}
      <List
        data={losses}
        extraData={restoring}
        keyExtractor={({ kind, copy }) => kind + copy.id}
        renderItem={({ item }) => <Loss loss={item} restoring={restoring} />}
        ListHeaderComponent={
          <View style={styles.summary}>
            <AppText>
              Restore brings back what is named here. Takeaways and places added since are kept.
            </AppText>
            {losses.length > 1 && (
              <Button
                label={`Restore all (${formatCount(left.length)})`}
                disabled={left.length === 0 || restoring.isPending}
                onPress={() => restoring.restore(left, { onSuccess: onClose })}
                testID="restore-all"
              />
            )}
          </View>
        }
      />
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
