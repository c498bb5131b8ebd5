import { RECIPIENTS } from '../../data/aboutText.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Entry from './Entry.js';

export default function PrivacyCard() {
  return (
    <Card title="What is sent to whom" testID="what-is-sent">
      <AppText>
        The atlas has no account, ads, tracking or server. Your coordinates, searches and passport
        are never sent. Like any website, each service below sees your internet address.
      </AppText>
      {Object.entries(RECIPIENTS).map(([recipient, received]) => (
        <Entry key={recipient} title={recipient}>
          {received}
        </Entry>
      ))}
    </Card>
  );
}
