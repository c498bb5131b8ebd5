import { View } from 'react-native';
import { CLAIM_KINDS } from '../../domain/guide/guideViews.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';

const MEANINGS = {
  fact: 'A source says so. The app has found the quote in it, and you can read it too.',
  inference: 'The model’s own reading of the sources, or something seen only in a picture.',
  question: 'Something that the record leaves unanswered.',
};

export default function KindsKey() {
  return (
    <Card title="How to read the guide">
      {Object.entries(CLAIM_KINDS).map(([kind, label]) => (
        <View key={kind}>
          <AppText variant="name">{label}</AppText>
          <AppText color="muted">{MEANINGS[kind]}</AppText>
        </View>
      ))}
    </Card>
  );
}
