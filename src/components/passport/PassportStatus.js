import PropTypes from 'prop-types';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Page from '../common/Page.js';
import Progress from '../common/Progress.js';

/** What stands in for the passport, or another `subject`, while it opens, or when it cannot be opened. */
export default function PassportStatus({ subject = 'passport', error, onRetry }) {
  return (
    <Page>
      {error ? (
        <Notice tone="danger" title={`Your ${subject} did not open`} detail={error.message}>
          <Button label="Try again" variant="plain" onPress={() => onRetry()} />
        </Notice>
      ) : (
        <Progress label={`Opening your ${subject}`} />
      )}
    </Page>
  );
}

PassportStatus.propTypes = {
  subject: PropTypes.string,
  error: PropTypes.object,
  onRetry: PropTypes.func.isRequired,
};
