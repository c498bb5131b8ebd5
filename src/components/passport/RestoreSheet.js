import PropTypes from 'prop-types';
import { describeLosses } from '../../domain/passport/losses.js';
import { formatCount } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import AskingButton from '../common/AskingButton.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Sheet from '../common/Sheet.js';
import Loss from './Loss.js';

// Only a stored loss has an id, and only there can one visit or list have several.
const keyOf = ({ id, kind, copy }) => id ?? kind + copy.id;

/** Visits and lists that an import left out or replaced. Each goes once it has been dealt with. */
export default function RestoreSheet({ title, review, onClose }) {
  const { counts, losses, showMore, restoring, dismissing } = review;
  const isBusy = Boolean(restoring.isPending || dismissing?.isPending);
  const total = formatCount(counts.total);
  return (
    <Sheet title={title} onClose={onClose} testID="restore-sheet">
      <AppText>
        Restore brings back what is named here, and keeps your other changes.
        {dismissing && ' Each copy stays on this phone until you restore or dismiss it.'}
      </AppText>
      {restoring.data && (
        <Notice tone="success" title={describeLosses(restoring.data, 'restored')} />
      )}
      {restoring.error && (
        <Notice tone="danger" title="Nothing was restored" detail={restoring.error.message} />
      )}
      {dismissing?.error && (
        <Notice tone="danger" title="Nothing was dismissed" detail={dismissing.error.message} />
      )}
      {counts.total > 1 && (
        <Button
          label={`Restore all (${total})`}
          disabled={isBusy}
          busy={restoring.isPending && !restoring.variables}
          onPress={() => restoring.mutate()}
          testID="restore-all"
        />
      )}
      {counts.total > 1 && dismissing && (
        <AskingButton
          label="Dismiss all"
          variant="plain"
          disabled={isBusy}
          question={{
            title: `Dismiss all ${total} copies?`,
            detail: 'They cannot be restored afterwards.',
            confirmLabel: 'Dismiss',
          }}
          onConfirm={() => dismissing.mutate()}
          testID="dismiss-all"
        />
      )}
      {losses.map((loss) => (
        <Loss key={keyOf(loss)} loss={loss} review={review} isBusy={isBusy} />
      ))}
      {counts.total > losses.length && (
        <Button label="Show more" variant="plain" onPress={showMore} testID="more-losses" />
      )}
    </Sheet>
  );
}

RestoreSheet.propTypes = {
  title: PropTypes.string.isRequired,
  review: PropTypes.object.isRequired,
  onClose: PropTypes.func.isRequired,
};
