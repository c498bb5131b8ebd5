import PropTypes from 'prop-types';
import { View } from 'react-native';
import { packSizeText } from '../../domain/offline/wording.js';
import { useKept } from '../../hooks/offline/useKept.js';
import { usePack } from '../../hooks/offline/usePack.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Notice from '../common/Notice.js';
import Downloading from './Downloading.js';
import PackRemoval from './PackRemoval.js';

function KeptPack({ id, contents }) {
  const pack = usePack(id);
  const { title, isDeleted } = contents.packs[id];
  return (
    <>
      <View testID="kept-pack">
        <AppText variant="name">{title}</AppText>
        <AppText variant="caption" color="muted">
          {packSizeText(contents, id)}
          {isDeleted && ' · The list has been deleted'}
        </AppText>
      </View>
      {pack.error && <Notice tone="danger" title={pack.error.message} />}
      {pack.job ? <Downloading job={pack.job} /> : <PackRemoval id={id} pack={pack} />}
    </>
  );
}

KeptPack.propTypes = { id: PropTypes.string.isRequired, contents: PropTypes.object.isRequired };

/** Every list and town that was downloaded, in Settings. Clear cache leaves these alone. */
export default function KeptCard() {
  const contents = useKept();
  const ids = Object.keys(contents.packs);
  if (ids.length === 0) return null;
  return (
    <Card title="Downloaded for offline" testID="kept-card">
      {ids.map((id) => (
        <KeptPack key={id} id={id} contents={contents} />
      ))}
    </Card>
  );
}
