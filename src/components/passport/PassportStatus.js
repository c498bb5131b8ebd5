import PropTypes from 'prop-types';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Page from '../common/Page.js';
import Progress from '../common/Progress.js';

/** What stands in for the passport while it opens, or when it cannot be opened. */
export default function PassportStatus({ error, onRetry }) {
  return (
    <Page>
      {error ? (
        <Notice tone="danger" title="Your passport did not open" detail={error.message}>
          <Button label="Try again" variant="plain" onPress={() => onRetry()} />
        </Notice>
      ) : (
        <Progress label="Opening your passport" />
      )}
    </Page>
  );
}

PassportStatus.propTypes = { error: PropTypes.object, onRetry: PropTypes.func.isRequired };
