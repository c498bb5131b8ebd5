import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useFullPhoto, usePhotos } from '../../hooks/photos/usePhotos.js';
import { useStyles } from '../../styles/PlaceHero_styles.js';
import AppText from '../common/AppText.js';
import Tappable from '../common/Tappable.js';
import StoredImage from '../photos/StoredImage.js';
import { placeShape } from './placeShape.js';

const FADE_MS = 200;

/** A place's first photograph, filling the hero, once there is one. It opens the photograph. */
export default function HeroPhoto({ place }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const photo = usePhotos(place).photos?.[0];
  const { uri } = useFullPhoto(photo);
  if (!uri) return null;
  return (
    <Tappable
      aria-label={`Photograph from the Library of Congress: ${photo.title}`}
      style={styles.photo}
      onPress={() => navigation.push('Photo', { refNumber: place.refNumber, photoId: photo.id })}
      testID="hero-photo"
    >
      <View style={styles.insideFilmBorder}>
        <StoredImage uri={uri} contentFit="cover" transition={FADE_MS} />
      </View>
      <AppText variant="caption" color="onMedia" maxFontSizeMultiplier={1.2} style={styles.credit}>
        Library of Congress
      </AppText>
    </Tappable>
  );
}

HeroPhoto.propTypes = { place: placeShape.isRequired };
