import { useReplaced } from '../../hooks/passport/useLosses.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Losses from './Losses.js';

/** What imports have replaced, for as long as any of it is neither restored nor dismissed. */
export default function Replaced() {
  const review = useReplaced();
  return review.error ? (
    <Notice tone="danger" title="Your earlier copies did not open" detail={review.error.message}>
      <Button label="Try again" variant="plain" onPress={review.retry} />
    </Notice>
  ) : (
    <Losses
      title="Replaced by an import"
      why="changed or deleted, and can be restored"
      review={review}
      testID="review-replaced"
    />
  );
}
