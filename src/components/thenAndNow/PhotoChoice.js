import PropTypes from 'prop-types';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Notice from '../common/Notice.js';
import PhotoFailure from '../photos/PhotoFailure.js';
import PhotoSearchState from '../photos/PhotoSearchState.js';
import PhotoStrip from '../photos/PhotoStrip.js';
import { placeShape } from '../place/placeShape.js';

/** `overlay` comes from `useOverlay`. */
export default function PhotoChoice({ place, overlay }) {
  const { search, photo, file, choose, pick, pickError } = overlay;
  return (
    <Card title="Old photo">
      <PhotoSearchState place={place} search={search} />
      {search.photos?.length > 0 && (
        <PhotoStrip photos={search.photos} selectedId={photo?.id ?? ''} onPress={choose} />
      )}
      {file.error && !file.uri && <PhotoFailure error={file.error} onRetry={file.retry} />}
      {pickError && <Notice tone="danger" title={pickError.message} testID="pick-failure" />}
      <Button
        label="Choose from this device"
        icon="images-outline"
        variant="plain"
        onPress={pick}
        testID="pick-photo"
      />
    </Card>
  );
}

PhotoChoice.propTypes = { place: placeShape.isRequired, overlay: PropTypes.object.isRequired };
