import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../../styles/ComparisonCard_styles.js';
import { formatDate } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import Notice from '../common/Notice.js';
import { placeShape } from '../place/placeShape.js';
import ComparedPhoto from './ComparedPhoto.js';

const LISTS = [
  { field: 'gone', title: 'Gone', icon: 'close-circle-outline', color: 'danger' },
  { field: 'survives', title: 'Survives', icon: 'checkmark-circle-outline', color: 'success' },
  { field: 'lookFor', title: 'Look for', icon: 'eye-outline', color: 'info' },
];

export default function ComparisonCard({ place, comparison, onLineUp, onLayout }) {
  return (
    <Card
      title={`Compared on ${formatDate(comparison.createdAt)}`}
      onLayout={onLayout}
      testID="comparison"
    >
      {comparison.saveFailure && (
        <Notice
          tone="danger"
          title={comparison.saveFailure}
          detail="This comparison will be gone when you close the atlas."
        />
      )}
      <ComparedPhoto place={place} photoId={comparison.photoId} onLineUp={onLineUp} />
      {LISTS.map(({ field, title, icon, color }) => (
        <View key={field} style={styles.list} testID={`comparison-${field}`}>
          <View style={styles.heading}>
            <Icon name={icon} color={color} />
            <AppText variant="name" color={color} role="heading" aria-level={3}>
              {title}
            </AppText>
          </View>
          {comparison[field].map((item) => (
            <AppText key={item} selectable>
              {item}
            </AppText>
          ))}
          {comparison[field].length === 0 && <AppText color="muted">Nothing noted.</AppText>}
        </View>
      ))}
      <AppText variant="caption" color="muted">
        Read from the two pictures by AI, which can be mistaken.
      </AppText>
    </Card>
  );
}

ComparisonCard.propTypes = {
  place: placeShape.isRequired,
  comparison: PropTypes.shape({
    photoId: PropTypes.string.isRequired,
    createdAt: PropTypes.string.isRequired,
    saveFailure: PropTypes.string,
  }).isRequired,
  onLineUp: PropTypes.func,
  onLayout: PropTypes.func,
};
