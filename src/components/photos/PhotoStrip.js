import PropTypes from 'prop-types';
import { FlatList } from 'react-native';
import { styles } from '../../styles/PhotoStrip_styles.js';
import { photoShape } from './photoShape.js';
import Thumbnail from './Thumbnail.js';

/** Thumbnails in a row, fetched only as they near the screen. With `selectedId`, a choice of one. */
export default function PhotoStrip({ photos, selectedId, onPress }) {
  const isChoice = selectedId !== undefined;
  return (
    <FlatList
      horizontal
      role={isChoice ? 'radiogroup' : 'group'}
      aria-label="Photographs"
      data={photos}
      extraData={selectedId}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: photo, index }) => (
        <Thumbnail
          photo={photo}
          selected={isChoice ? photo.id === selectedId : undefined}
          onPress={() => onPress(photo)}
          testID={`${isChoice ? 'photo-choice' : 'thumbnail'}-${index}`}
        />
      )}
    />
  );
}

PhotoStrip.propTypes = {
  photos: PropTypes.arrayOf(photoShape).isRequired,
  selectedId: PropTypes.string,
  onPress: PropTypes.func.isRequired,
};
