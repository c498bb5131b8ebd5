import PropTypes from 'prop-types';
import { View } from 'react-native';
import { bytesOf } from '../../domain/offline/contents.js';
import { useKept } from '../../hooks/offline/useKept.js';
import { usePack } from '../../hooks/offline/usePack.js';
import { countOf, formatBytes } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Notice from '../common/Notice.js';
import RemovePackButton from './RemovePackButton.js';

function KeptPack({ id, title, size }) {
  const pack = usePack(id);
  return (
    <>
      <View testID="kept-pack">
        <AppText variant="name">{title}</AppText>
        <AppText variant="caption" color="muted">
          {size}
        </AppText>
      </View>
      {pack.error && <Notice tone="danger" title={pack.error.message} />}
      <RemovePackButton title={title} pack={pack} />
    </>
  );
}

KeptPack.propTypes = {
  id: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  size: PropTypes.string.isRequired,
};

/** Every list and town that was downloaded, in Settings. Clear cache leaves these alone. */
export default function KeptCard() {
  const contents = useKept();
  const packs = Object.entries(contents.packs);
  if (packs.length === 0) return null;
  return (
    <Card title="Downloaded for offline" testID="kept-card">
      {packs.map(([id, { title, refNumbers }]) => (
        <KeptPack
          key={id}
          id={id}
          title={title}
          size={`${countOf(refNumbers.length, 'place')} · ${formatBytes(bytesOf(contents, refNumbers))}`}
        />
      ))}
    </Card>
  );
}
