import { View } from 'react-native';
import { STANDINGS } from '../../domain/guide/guideViews.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';

const MEANINGS = {
  fact: 'A source says so. The app found the quote, a second reading confirmed its meaning, and you can read it too.',
  inference: 'The model’s own reading of the sources, or something seen only in a picture.',
  question: 'Something that the record leaves unanswered.',
};

export default function KindsKey() {
  return (
    <Card title="How to read the guide">
      {Object.entries(MEANINGS).map(([kind, meaning]) => (
        <View key={kind}>
          <AppText variant="name">{STANDINGS[kind]}</AppText>
          <AppText color="muted">{meaning}</AppText>
        </View>
      ))}
    </Card>
  );
}
