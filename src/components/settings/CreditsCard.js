import { APP_CREDITS } from '../../data/aboutText.js';
import { useAboutRegister } from '../../hooks/settings/useAboutRegister.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';

export default function CreditsCard() {
  const { credits } = useAboutRegister();
  return (
    <Card title="Credits" testID="credits">
      {[...credits, ...APP_CREDITS].map((credit) => (
        <AppText key={credit} variant="caption" color="muted">
          {credit}
        </AppText>
      ))}
    </Card>
  );
}
