import { View } from 'react-native';
import { stylesToLookFor } from '../../domain/place/stylesToLookFor.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import ListenButton from '../common/ListenButton.js';
import { placeShape } from './placeShape.js';

export default function StyleCard({ place }) {
  const notes = stylesToLookFor(place);
  if (notes.length === 0) return null;
  return (
    <Card title="What to look for" testID="style-card">
      {notes.map(({ style, note }) => (
        <View key={style}>
          <AppText variant="name" role="heading" aria-level={3}>
            {style}
          </AppText>
          <AppText>{note}</AppText>
        </View>
      ))}
      <AppText variant="caption" color="muted">
        General to the style, not particular to this place.
      </AppText>
      <ListenButton
        text={notes.map(({ style, note }) => `${style}, in general. ${note}`).join('\n\n')}
        testID="listen-to-styles"
      />
    </Card>
  );
}

StyleCard.propTypes = { place: placeShape.isRequired };
