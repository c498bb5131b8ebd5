import { useNavigation } from '@react-navigation/native';
import { usePhotos } from '../../hooks/photos/usePhotos.js';
import { countOf } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import { placeShape } from '../place/placeShape.js';
import PhotoSearchState from './PhotoSearchState.js';
import PhotoStrip from './PhotoStrip.js';

export default function PhotosCard({ place }) {
  const navigation = useNavigation();
  const search = usePhotos(place);
  const open = ({ id }) => navigation.push('Photo', { refNumber: place.refNumber, photoId: id });
  return (
    <Card title="Photographs" testID="photos-card">
      <PhotoSearchState place={place} search={search} />
      {search.photos?.length > 0 && (
        <>
          <PhotoStrip photos={search.photos} onPress={open} />
          <AppText variant="caption" color="muted">
            {countOf(search.photos.length, 'photograph')} from the Library of Congress. Open one for
            its rights and source page.
          </AppText>
        </>
      )}
    </Card>
  );
}

PhotosCard.propTypes = { place: placeShape.isRequired };
