import PropTypes from 'prop-types';
import { leftoversOf } from '../../domain/offline/packs.js';
import { leftoversText, packSizeText } from '../../domain/offline/wording.js';
import { useKept } from '../../hooks/offline/useKept.js';
import AppText from '../common/AppText.js';
import AskingButton from '../common/AskingButton.js';

/** Frees a download's space, in part or whole. It asks, since with no signal that cannot be made good. */
export default function PackRemoval({ id, pack }) {
  const contents = useKept();
  const leftovers = leftoversOf(contents, id);
  return (
    <>
      {leftovers.length > 0 && (
        <>
          <AppText color="muted">{leftoversText(contents, leftovers)}</AppText>
          <AskingButton
            label="Free that space"
            variant="outlined"
            disabled={pack.isRemoving}
            question={{
              title: 'Remove what is no longer in this list?',
              detail: 'Those nominations and photographs will need a connection again.',
              confirmLabel: 'Remove',
            }}
            onConfirm={pack.free}
            testID="free-offline"
          />
        </>
      )}
      <AskingButton
        label="Remove from this phone"
        variant="danger"
        busy={pack.isRemoving}
        question={{
          title: `Remove the download of ${contents.packs[id].title}?`,
          detail: `${packSizeText(contents, id)}. Its nominations and photographs will need a connection again, unless another download has them.`,
          confirmLabel: 'Remove',
        }}
        onConfirm={pack.remove}
        testID="remove-offline"
      />
    </>
  );
}

PackRemoval.propTypes = { id: PropTypes.string.isRequired, pack: PropTypes.object.isRequired };
