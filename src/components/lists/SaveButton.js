import PropTypes from 'prop-types';
import { useState } from 'react';
import { useIsSaved } from '../../hooks/lists/useLists.js';
import { useSaving } from '../../hooks/lists/useSaving.js';
import Button from '../common/Button.js';
import IconButton from '../common/IconButton.js';
import { placeShape } from '../place/placeShape.js';
import SaveSheet from './SaveSheet.js';

/** One tap puts a place in Saved. Another, or a long press, chooses its lists. */
export default function SaveButton({ place, variant = 'icon', ...controlProps }) {
  const isSaved = useIsSaved(place);
  const saving = useSaving(place);
  // A list may hand this row to another place, whose lists the user did not ask for.
  const [askedFor, setAskedFor] = useState(null);
  const isChoosing = askedFor === place.refNumber;
  const choose = () => setAskedFor(place.refNumber);
  function close() {
    setAskedFor(null);
    saving.forgetError();
  }
  const control = {
    icon: isSaved ? 'bookmark' : 'bookmark-outline',
    onPress: isSaved ? choose : () => saving.addTo(),
    onLongPress: choose,
    testID: `save-${place.refNumber}`,
    ...controlProps,
  };
  return (
    <>
      {variant === 'icon' ? (
        <IconButton
          label={isSaved ? `${place.name} is saved. Choose lists` : `Save ${place.name}`}
          {...control}
        />
      ) : (
        <Button label={isSaved ? 'Saved · Lists' : 'Save'} variant="outlined" {...control} />
      )}
      {(isChoosing || saving.error) && <SaveSheet place={place} saving={saving} onClose={close} />}
    </>
  );
}

SaveButton.propTypes = {
  place: placeShape.isRequired,
  variant: PropTypes.oneOf(['icon', 'button']),
};
