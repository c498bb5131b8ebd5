import PropTypes from 'prop-types';
import { gapsAmong } from '../../domain/offline/contents.js';
import { unfinishedAmong } from '../../domain/offline/packs.js';
import { offerText, standingText } from '../../domain/offline/wording.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { useKept } from '../../hooks/offline/useKept.js';
import NeedsConnectionNotice from '../ai/NeedsConnectionNotice.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Sheet from '../common/Sheet.js';
import { placeShape } from '../place/placeShape.js';
import Downloading from './Downloading.js';
import Gaps from './Gaps.js';
import PackRemoval from './PackRemoval.js';

/** Offers a download, shows it under way, and then says what is on the phone and what is missing. */
export default function OfflineSheet({ id, title, places, pack, onClose }) {
  const contents = useKept();
  const isOnline = useIsOnline();
  const isStarted = id in contents.packs;
  const canStart = !pack.job && unfinishedAmong(contents, id, places).length > 0;
  return (
    <Sheet title="Download for offline" onClose={onClose} testID="offline-sheet">
      <AppText role="status" testID="offline-standing">
        {isStarted ? standingText(contents, id, places) : offerText(places.length)}
      </AppText>
      {pack.job && <Downloading job={pack.job} />}
      {pack.error && <Notice tone="danger" title={pack.error.message} />}
      {canStart && !isOnline && <NeedsConnectionNotice detail="Download when you have a signal." />}
      {canStart && (
        <Button
          label={isStarted ? 'Download the rest' : 'Download'}
          icon="cloud-download-outline"
          disabled={!isOnline}
          onPress={() => pack.start({ title, places })}
          testID="start-offline"
        />
      )}
      {isStarted && <Gaps gaps={gapsAmong(contents, places)} />}
      {isStarted && !pack.job && <PackRemoval id={id} pack={pack} />}
    </Sheet>
  );
}

OfflineSheet.propTypes = {
  id: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  places: PropTypes.arrayOf(placeShape).isRequired,
  pack: PropTypes.object.isRequired,
  onClose: PropTypes.func.isRequired,
};
