import PropTypes from 'prop-types';
import { View } from 'react-native';
import { usePhotoFile } from '../../hooks/photos/usePhotos.js';
import { usePhotoById } from '../../hooks/thenAndNow/useComparisons.js';
import { styles } from '../../styles/ComparisonCard_styles.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import StoredImage from '../photos/StoredImage.js';
import { placeShape } from '../place/placeShape.js';

/** The old photo that a comparison was made with. */
export default function ComparedPhoto({ place, photoId, onLineUp }) {
  const photo = usePhotoById(place, photoId);
  const thumbnail = usePhotoFile(photo?.thumbUrl);
  const uri = photo?.uri ?? thumbnail.uri;
  return (
    <>
      <View style={styles.heading} testID="compared-photo">
        {uri && (
          <View style={styles.photo}>
            <StoredImage uri={uri} contentFit="cover" />
          </View>
        )}
        <AppText variant="caption" color="muted" numberOfLines={4} style={styles.caption}>
          {photo?.title ?? 'Its old photo is not on this device.'}
        </AppText>
      </View>
      {photo && onLineUp && (
        <Button
          label="Line it up again"
          variant="outlined"
          onPress={onLineUp}
          testID="line-up-again"
        />
      )}
    </>
  );
}

ComparedPhoto.propTypes = {
  place: placeShape.isRequired,
  photoId: PropTypes.string.isRequired,
  onLineUp: PropTypes.func,
};
