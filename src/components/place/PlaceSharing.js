import PropTypes from 'prop-types';
import { citationOf, messageAbout } from '../../domain/place/citation.js';
import { useShareText } from '../../hooks/common/useShareText.js';
import Button from '../common/Button.js';
import { placeShape } from './placeShape.js';

/** Share and Copy citation. Where there is no share sheet, Share copies its message. */
export default function PlaceSharing({ place, style }) {
  const { copy, share } = useShareText();

  function button(label, icon, text, action, testID) {
    const isCopied = copy.variables === text && copy.isSuccess;
    const hasFailed = copy.variables === text && copy.isError;
    return (
      <Button
        label={(isCopied && 'Copied') || (hasFailed && 'Not copied. Retry') || label}
        icon={isCopied ? 'checkmark' : icon}
        variant={hasFailed ? 'danger' : 'plain'}
        aria-live="polite"
        style={style}
        onPress={() => action.mutate(text)}
        testID={testID}
      />
    );
  }
  return (
    <>
      {button('Share', 'share-outline', messageAbout(place), share ?? copy, 'share-place')}
      {button('Copy citation', 'copy-outline', citationOf(place), copy, 'copy-citation')}
    </>
  );
}

PlaceSharing.propTypes = { place: placeShape.isRequired, style: PropTypes.any };
