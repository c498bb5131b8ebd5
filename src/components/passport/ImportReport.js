import PropTypes from 'prop-types';
import { describeImport } from '../../domain/passport/importReport.js';
import { useNotTaken } from '../../hooks/passport/useLosses.js';
import Notice from '../common/Notice.js';
import Losses from './Losses.js';

/** What an import did, and what it did not take. */
export default function ImportReport({ report }) {
  const review = useNotTaken(report.notTaken);
  return (
    <>
      <Notice tone="success" title="Import finished" detail={describeImport(report)} />
      <Losses
        title="Not taken from the file"
        why="different, or deleted, on this phone"
        review={review}
        testID="review-notTaken"
      />
    </>
  );
}

ImportReport.propTypes = { report: PropTypes.object.isRequired };
