import PropTypes from 'prop-types';
import { AI_FAILURES } from '../../data/aiFailures.js';
import Notice from '../common/Notice.js';

export default function NeedsConnectionNotice({ detail }) {
  return (
    <Notice
      icon="cloud-offline-outline"
      title={AI_FAILURES.offline.message}
      detail={detail}
      testID="needs-connection"
    />
  );
}

NeedsConnectionNotice.propTypes = { detail: PropTypes.string };
