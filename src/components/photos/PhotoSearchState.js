import PropTypes from 'prop-types';
import { useLinks } from '../../hooks/common/useLinks.js';
import { librarySearchUrl } from '../../domain/photos/libraryLinks.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Progress from '../common/Progress.js';
import { placeShape } from '../place/placeShape.js';
import PhotoFailure from './PhotoFailure.js';

/** What stands in for a place's photos, from `usePhotos`, while there are none to show. */
export default function PhotoSearchState({ place, search: { photos, error, retry } }) {
  const { openWebPage } = useLinks();
  if (photos?.length > 0) return null;
  if (photos) {
    return (
      <AppText color="muted" role="status" testID="photos-none">
        No photographs of this place were found at the Library of Congress.
      </AppText>
    );
  }
  if (!error) return <Progress label="Asking the Library of Congress" testID="photos-loading" />;
  return (
    <PhotoFailure error={error} onRetry={retry}>
      <Button
        role="link"
        label="Search loc.gov"
        icon="open-outline"
        variant="plain"
        onPress={() => openWebPage(librarySearchUrl(place))}
        testID="search-library"
      />
    </PhotoFailure>
  );
}

PhotoSearchState.propTypes = {
  place: placeShape.isRequired,
  search: PropTypes.shape({
    photos: PropTypes.array,
    error: PropTypes.object,
    retry: PropTypes.func.isRequired,
  }).isRequired,
};
