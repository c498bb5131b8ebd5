import { useNavigation, useRoute } from '@react-navigation/native';
import IconButton from '../components/common/IconButton.js';
import NotFound from '../components/common/NotFound.js';
import Page from '../components/common/Page.js';
import Screen from '../components/common/Screen.js';
import PhotoSearchState from '../components/photos/PhotoSearchState.js';
import PhotoViewer from '../components/photos/PhotoViewer.js';
import { placeShape } from '../components/place/placeShape.js';
import { withPlace } from '../components/place/withPlace.js';
import { usePhotos } from '../hooks/photos/usePhotos.js';

function PhotoScreen({ place }) {
  const navigation = useNavigation();
  const { photoId } = useRoute().params;
  const search = usePhotos(place);
  const { photos } = search;
  if (!photos) {
    return (
      <Screen title="Photograph" subtitle={place.name} testID="photo-screen">
        <Page>
          <PhotoSearchState place={place} search={search} />
        </Page>
      </Screen>
    );
  }

  const index = photos.findIndex(({ id }) => id === photoId);
  if (index < 0) return <NotFound title={`${place.name} has no such photograph`} />;

  const stepTo = (photo) => ({
    color: 'onHeader',
    repeats: true,
    disabled: !photo,
    onPress: () => navigation.setParams({ photoId: photo.id }),
  });
  const steps = photos.length > 1 && (
    <>
      <IconButton
        icon="arrow-back-circle-outline"
        label="Previous photo"
        testID="previous-photo"
        {...stepTo(photos[index - 1])}
      />
      <IconButton
        icon="arrow-forward-circle-outline"
        label="Next photo"
        testID="next-photo"
        {...stepTo(photos[index + 1])}
      />
    </>
  );
  return (
    <Screen
      title={`Photo ${index + 1} of ${photos.length}`}
      subtitle={place.name}
      actions={steps}
      testID="photo-screen"
    >
      <PhotoViewer key={photoId} place={place} photo={photos[index]} />
    </Screen>
  );
}

PhotoScreen.propTypes = { place: placeShape.isRequired };

export default withPlace(PhotoScreen);
