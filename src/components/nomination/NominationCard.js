import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useNominationDigest } from '../../hooks/nomination/useNominationDigest.js';
import { styles } from '../../styles/NominationCard_styles.js';
import { recordPageUrl } from '../../domain/place/recordLinks.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import { placeShape } from '../place/placeShape.js';
import OriginalLink from './OriginalLink.js';

const SAVED = { icon: 'checkmark-circle', color: 'success', label: 'Saved for offline reading' };
const UNSAVED = { icon: 'cloud-download-outline', label: 'Open it once online to keep it offline' };
const WITHOUT_TEXT = {
  notDigitized: { icon: 'file-tray-outline', label: 'Not digitized when the app last asked' },
  noText: { icon: 'images-outline', label: 'A scan with no text, which opens in your browser' },
};

export default function NominationCard({ place }) {
  const navigation = useNavigation();
  const { status, isSaved } = useNominationDigest(place) ?? {};
  const { icon, label, color = 'muted' } = isSaved ? SAVED : (WITHOUT_TEXT[status] ?? UNSAVED);
  return (
    <Card title="Nomination" testID="nomination-card">
      <AppText>The form that made the case for listing: what is here, and why it matters.</AppText>
      <View style={styles.status}>
        <Icon name={icon} color={color} />
        <AppText variant="caption" color={color} style={styles.statusText}>
          {label}
        </AppText>
      </View>
      <Button
        label={status === 'notDigitized' ? 'Ask the archives again' : 'Read the nomination'}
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
