import { View } from 'react-native';
import { useStyles } from '../../styles/LandmarkBadge_styles.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

export default function LandmarkBadge() {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="star" size="small" color="landmark" />
      <AppText variant="caption" color="landmark">
        Landmark
      </AppText>
    </View>
  );
}
