import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/Identify_styles.js';
import { compassPoint } from '../../utils/format.js';
import Notice from '../common/Notice.js';
import PlaceRow from '../place/PlaceRow.js';
import { placeShape } from '../place/placeShape.js';

/** No pin lies ahead, though what the camera sees may be part of a district. */
export default function NothingAhead({ heading, districts }) {
  const styles = useStyles();
  const direction = compassPoint(heading);
  const isInDistrict = districts.length > 0;
  return (
    <>
      <Notice
        title="No listed places in that direction"
        detail={
          isInDistrict
            ? `Nothing close by to the ${direction} is listed on its own, but you are in ${districts[0].name}.`
            : `Nothing listed lies close by to the ${direction}. Turn, or walk nearer.`
        }
        testID="no-candidates"
      />
      {isInDistrict && (
        <View style={styles.rows}>
          {districts.map((district) => (
            <PlaceRow key={district.refNumber} place={district} detail="You are in this district" />
          ))}
        </View>
      )}
    </>
  );
}

NothingAhead.propTypes = {
  heading: PropTypes.number.isRequired,
  districts: PropTypes.arrayOf(placeShape).isRequired,
};
