import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import Button from '../common/Button.js';
import { placeShape } from '../place/placeShape.js';

export default function ThenAndNowButton({ place, photoId, style }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Then & Now"
      icon="layers-outline"
      variant="outlined"
      style={style}
      onPress={() => navigation.push('ThenAndNow', { refNumber: place.refNumber, photoId })}
      testID={photoId ? 'photo-then-and-now' : 'open-then-and-now'}
    />
  );
}

ThenAndNowButton.propTypes = {
  place: placeShape.isRequired,
  photoId: PropTypes.string,
  style: PropTypes.any,
};
