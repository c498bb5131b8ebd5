import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import IconButton from '../common/IconButton.js';

export default function ShowOnMapButton({ focus }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="map-outline"
      label="Show on map"
      color="onHeader"
      onPress={() => navigation.push('MapFocus', focus)}
      testID="show-on-map"
    />
  );
}

ShowOnMapButton.propTypes = { focus: PropTypes.objectOf(PropTypes.string).isRequired };
