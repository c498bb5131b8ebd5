import PropTypes from 'prop-types';
import { TWO_REQUESTS } from '../../domain/guide/guideText.js';
import AddKeyNotice from '../ai/AddKeyNotice.js';
import NeedsConnectionNotice from '../ai/NeedsConnectionNotice.js';

/** Why nothing can be written just now, if that is so. */
export default function Unavailable({ availability }) {
  if (availability === 'noKey') {
    return (
      <AddKeyNotice
        title="Add your key in Settings to use the guide"
        detail={`An AI provider of your choice writes it from the nomination and old photographs. ${TWO_REQUESTS}`}
      />
    );
  }
  if (availability === 'offline') {
    return <NeedsConnectionNotice detail="Views that are already written can be read offline." />;
  }
  return null;
}

Unavailable.propTypes = { availability: PropTypes.string.isRequired };
