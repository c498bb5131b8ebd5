import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useIsNominationSaved } from '../../hooks/nomination/useNomination.js';
import { styles } from '../../styles/NominationCard_styles.js';
import { recordPageUrl } from '../../domain/place/recordLinks.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import { placeShape } from '../place/placeShape.js';
import OriginalLink from './OriginalLink.js';

export default function NominationCard({ place }) {
  const navigation = useNavigation();
  const isSaved = useIsNominationSaved(place);
  const color = isSaved ? 'success' : 'muted';
  return (
    <Card title="Nomination" testID="nomination-card">
      <AppText>The form that made the case for listing: what is here, and why it matters.</AppText>
      <View style={styles.status}>
        <Icon name={isSaved ? 'checkmark-circle' : 'cloud-download-outline'} color={color} />
        <AppText variant="caption" color={color} style={styles.statusText}>
          {isSaved ? 'Saved for offline reading' : 'Open it once online to keep it offline'}
        </AppText>
      </View>
      <Button
        label="Read the nomination"
        icon="document-text-outline"
        variant="outlined"
        onPress={() => navigation.navigate('Nomination', { refNumber: place.refNumber })}
        testID="open-nomination"
      />
      <OriginalLink
        label={place.nominationUrl ? 'At the National Archives' : 'At the National Park Service'}
        url={recordPageUrl(place)}
        testID="open-record-page"
      />
    </Card>
  );
}

NominationCard.propTypes = { place: placeShape.isRequired };
