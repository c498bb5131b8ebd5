import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native';
import { usePhotoFile } from '../../hooks/photos/usePhotos.js';
import { useStyles } from '../../styles/Thumbnail_styles.js';
import { useColors } from '../../theme/useTheme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';
import { photoShape } from './photoShape.js';
import StoredImage from './StoredImage.js';

/** A photo to open; or, given `selected`, a smaller one to choose. */
export default function Thumbnail({ photo, selected, onPress, testID }) {
  const styles = useStyles();
  const colors = useColors();
  const { uri, error, retry } = usePhotoFile(photo.thumbUrl);
  const isChoice = selected !== undefined;

  function press() {
    if (error) retry();
    onPress();
  }

  return (
    <Tappable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      aria-label={error ? `${photo.title}. ${error.message}` : photo.title}
      style={[styles.slot, isChoice ? styles.choice : styles.large, selected && styles.selected]}
      onPress={press}
      testID={testID}
    >
      {uri && <StoredImage uri={uri} contentFit="cover" testID="thumbnail-image" />}
      {!uri && !error && <ActivityIndicator color={colors.accent} aria-hidden />}
      {error && (
        <Icon
          name={error.kind === 'offline' ? 'cloud-offline-outline' : 'image-outline'}
          color="muted"
        />
      )}
      {error && !isChoice && (
        <AppText variant="caption" color="muted" style={styles.message}>
          {error.message}
        </AppText>
      )}
    </Tappable>
  );
}

Thumbnail.propTypes = {
  photo: photoShape.isRequired,
  selected: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
  testID: PropTypes.string,
};
