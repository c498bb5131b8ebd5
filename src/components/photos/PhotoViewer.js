import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFraming } from '../../hooks/photos/useFraming.js';
import { useLinks } from '../../hooks/common/useLinks.js';
import { useFullPhoto } from '../../hooks/photos/usePhotos.js';
import { useStyles } from '../../styles/PhotoViewer_styles.js';
import { useColors } from '../../theme/useTheme.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Wrap from '../common/Wrap.js';
import { placeShape } from '../place/placeShape.js';
import ThenAndNowButton from '../thenAndNow/ThenAndNowButton.js';
import MovablePhoto from './MovablePhoto.js';
import PhotoFailure from './PhotoFailure.js';
import { photoShape } from './photoShape.js';

const BOUNDS = { minScale: 1, maxScale: 6, overhang: 0 };
const ZOOM_STEP = 1.6;

/** One photo, as large as the screen allows, above what is known of it. */
export default function PhotoViewer({ place, photo }) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { openWebPage } = useLinks();
  const framing = useFraming(BOUNDS);
  const { uri, error, retry } = useFullPhoto(photo);
  const isThumbnailEnough = uri && error?.kind === 'offline';

  return (
    <>
      <View style={styles.stage}>
        {uri && (
          <MovablePhoto uri={uri} label={photo.title} framing={framing} zoomStep={ZOOM_STEP} />
        )}
        {!uri && !error && (
          <ActivityIndicator size="large" color={colors.onMedia} aria-label="Loading the photo" />
        )}
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View style={styles.details}>
          {error && !isThumbnailEnough && <PhotoFailure error={error} onRetry={retry} />}
          <AppText variant="name" selectable testID="photo-title">
            {photo.title}
          </AppText>
          <AppText variant="caption" testID="photo-date">
            {photo.date ?? 'Date not given'} · Library of Congress
          </AppText>
          <AppText variant="caption" color="muted" selectable testID="photo-rights">
            {photo.rightsNote}
          </AppText>
          <Wrap>
            <Button
              role="link"
              label="Source page"
              icon="open-outline"
              variant="outlined"
              style={styles.action}
              onPress={() => openWebPage(photo.sourcePageUrl)}
              testID="photo-source"
            />
            <ThenAndNowButton place={place} photoId={photo.id} style={styles.action} />
          </Wrap>
        </View>
      </ScrollView>
    </>
  );
}

PhotoViewer.propTypes = { place: placeShape.isRequired, photo: photoShape.isRequired };
