import PropTypes from 'prop-types';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { countOf, formatBytes } from '../../utils/format.js';
import { recordPageUrl } from '../../domain/place/recordLinks.js';
import Button from '../common/Button.js';
import EmptyState from '../common/EmptyState.js';
import Page from '../common/Page.js';
import { placeShape } from '../place/placeShape.js';
import OriginalLink from './OriginalLink.js';

const NOT_DIGITIZED = {
  icon: 'file-tray-outline',
  title: 'This nomination is not digitized yet',
  detail: 'The archives have no file for it online. Its record page may say more.',
};

const OFFLINE = {
  icon: 'cloud-offline-outline',
  title: 'The nomination needs a connection',
  detail: 'It will open by itself when the signal returns, and then stays on this device.',
};

function describe(nomination, failure, isOnline) {
  if (nomination?.status === 'notDigitized') return NOT_DIGITIZED;
  if (nomination) {
    const size = `${countOf(nomination.pageCount, 'page')}, ${formatBytes(nomination.fileBytes)}`;
    return {
      icon: 'images-outline',
      title: 'This nomination is a scan with no text',
      detail: `Its pages are pictures (${size}). You can read them in your browser.`,
    };
  }
  if (['cancelled', 'declined'].includes(failure.kind)) {
    return { icon: 'cloud-download-outline', title: 'Not downloaded', detail: failure.message };
  }
  if (!isOnline) return OFFLINE;
  const title = 'The nomination could not be opened';
  return { icon: 'alert-circle-outline', title, detail: failure.message };
}

/** Why there is no text to read, and what can be done about it. */
export default function NominationMissing({ place, nomination, failure, onRetry }) {
  const isOnline = useIsOnline();
  return (
    <Page>
      <EmptyState {...describe(nomination, failure, isOnline)} testID="nomination-missing">
        {failure?.canRetry && <Button label="Retry" onPress={onRetry} testID="nomination-retry" />}
        <OriginalLink
          label={nomination?.fileUrl ? 'Open the original' : 'Open the record page'}
          url={nomination?.fileUrl ?? recordPageUrl(place)}
          variant={failure?.canRetry ? 'plain' : 'outlined'}
        />
      </EmptyState>
    </Page>
  );
}

NominationMissing.propTypes = {
  place: placeShape.isRequired,
  nomination: PropTypes.object,
  failure: PropTypes.object,
  onRetry: PropTypes.func.isRequired,
};
