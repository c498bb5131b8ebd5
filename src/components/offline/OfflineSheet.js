import PropTypes from 'prop-types';
import { bytesOf, gapsAmong, unsettledAmong } from '../../domain/offline/contents.js';
import { offerText, standingText } from '../../domain/offline/wording.js';
import { useIsOnline } from '../../hooks/common/useIsOnline.js';
import { useKept } from '../../hooks/offline/useKept.js';
import NeedsConnectionNotice from '../ai/NeedsConnectionNotice.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Progress from '../common/Progress.js';
import QuestionNotice from '../common/QuestionNotice.js';
import Sheet from '../common/Sheet.js';
import { placeShape } from '../place/placeShape.js';
import Gaps from './Gaps.js';
import RemovePackButton from './RemovePackButton.js';

function Downloading({ job: { progress, cancel } }) {
  const { question } = progress;
  return (
    <>
      <Progress {...progress} onCancel={cancel} testID="offline-progress" />
      {question && <QuestionNotice question={question} testID="offline" />}
      <AppText variant="caption" color="muted">
        You can close this and go on using the atlas. Keep the app open until it ends.
      </AppText>
    </>
  );
}

Downloading.propTypes = { job: PropTypes.object.isRequired };

/** Offers a download, shows it under way, and then says what is on the phone and what is missing. */
export default function OfflineSheet({ id, title, places, pack, onClose }) {
  const contents = useKept();
  const isOnline = useIsOnline();
  const refNumbers = contents.packs[id]?.refNumbers;
  const left = unsettledAmong(contents, places).length;
  const canStart = !pack.job && (left > 0 || !refNumbers);
  return (
    <Sheet title="Download for offline" onClose={onClose} testID="offline-sheet">
      <AppText role="status" testID="offline-standing">
        {refNumbers
          ? standingText(contents, places, bytesOf(contents, refNumbers))
          : offerText(places.length)}
      </AppText>
      {pack.job && <Downloading job={pack.job} />}
      {pack.error && <Notice tone="danger" title={pack.error.message} />}
      {canStart && !isOnline && <NeedsConnectionNotice detail="Download when you have a signal." />}
      {canStart && (
        <Button
          label={refNumbers ? 'Download the rest' : 'Download'}
          icon="cloud-download-outline"
          disabled={!isOnline}
          onPress={() => pack.start({ title, places })}
          testID="start-offline"
        />
      )}
      {refNumbers && <Gaps gaps={gapsAmong(contents, places)} />}
      {refNumbers && !pack.job && <RemovePackButton title={title} pack={pack} />}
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
