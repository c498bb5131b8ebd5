import PropTypes from 'prop-types';
import { formatDistance } from '../../utils/format.js';
import AddKeyNotice from '../ai/AddKeyNotice.js';
import AiFailureNotice from '../ai/AiFailureNotice.js';
import NeedsConnectionNotice from '../ai/NeedsConnectionNotice.js';
import Notice from '../common/Notice.js';
import NothingAhead from './NothingAhead.js';

// Beyond this, which is what a phone gives with precise location off, bearings mean little.
const ROUGH_FIX_METERS = 150;

/** What came of the last attempt, and whatever stands in the way of the next. */
export default function IdentifyNotices({ identify, heading, isCalibrated, accuracyMeters }) {
  const { isNothingAhead, districts, error, availability, canStart, start } = identify;
  return (
    <>
      {isNothingAhead && <NothingAhead heading={heading} districts={districts} />}
      {error && <AiFailureNotice failure={error} onRetry={canStart ? start : undefined} />}
      {!isCalibrated && (
        <Notice
          icon="infinite-outline"
          title="The compass needs calibrating"
          detail="Move the phone in a figure-eight pattern a few times."
        />
      )}
      {accuracyMeters > ROUGH_FIX_METERS && (
        <Notice
          icon="locate-outline"
          title={`Your position may be out by ${formatDistance(accuracyMeters)}`}
          detail="Turn on precise location, or move into the open."
        />
      )}
      {availability === 'noKey' && (
        <AddKeyNotice title="Add your key in Settings to identify a place" />
      )}
      {availability === 'offline' && <NeedsConnectionNotice />}
    </>
  );
}

IdentifyNotices.propTypes = {
  identify: PropTypes.object.isRequired,
  heading: PropTypes.number,
  isCalibrated: PropTypes.bool.isRequired,
  accuracyMeters: PropTypes.number,
};
