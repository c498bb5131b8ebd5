import { useOfflineCopy } from '../../hooks/startup/useOfflineCopy.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Notice from '../common/Notice.js';
import Progress from '../common/Progress.js';

const MAY_BE_REMOVED =
  'The browser may remove it, and your passport, when space is short. Adding the atlas to your home screen makes that less likely.';

/** Whether this browser can start the atlas with no connection. Phones do not show it. */
export default function OfflineCopyCard() {
  const { data: copy, isFetching, isError, refetch } = useOfflineCopy();
  if (copy === null) return null;
  return (
    <Card title="With no signal" testID="offline-copy">
      {isFetching && <Progress label="Storing the atlas in this browser" />}
      {isError && !isFetching && (
        <Notice
          tone="danger"
          title="The atlas still needs a connection to start"
          detail="It could not be stored in this browser. Check the connection and the free space."
        >
          <Button label="Try again" variant="plain" onPress={() => refetch()} />
        </Notice>
      )}
      {copy && (
        <Notice
          tone="success"
          title="The atlas starts here with no connection"
          detail={copy.isPersistent ? undefined : MAY_BE_REMOVED}
        />
      )}
    </Card>
  );
}
