import Notice from '../components/common/Notice.js';
import Page from '../components/common/Page.js';
import Progress from '../components/common/Progress.js';
import Screen from '../components/common/Screen.js';
import KeptCard from '../components/offline/KeptCard.js';
import AboutCard from '../components/settings/AboutCard.js';
import CacheCard from '../components/settings/CacheCard.js';
import CreditsCard from '../components/settings/CreditsCard.js';
import OfflineCopyCard from '../components/settings/OfflineCopyCard.js';
import PrivacyCard from '../components/settings/PrivacyCard.js';
import ProviderCard from '../components/settings/ProviderCard.js';
import { useAiSettings } from '../hooks/settings/useAiSettings.js';

export default function SettingsScreen() {
  const settings = useAiSettings();
  return (
    <Screen title="Settings" testID="settings-screen">
      <Page>
        {settings?.storageError && (
          <Notice
            tone="danger"
            title={settings.storageError.message}
            detail="You can still use a key. Your choice of provider and model lasts until the app closes."
            testID="settings-storage-error"
          />
        )}
        {settings ? <ProviderCard settings={settings} /> : <Progress label="Reading settings" />}
        <OfflineCopyCard />
        <KeptCard />
        <CacheCard />
        <AboutCard />
        <PrivacyCard />
        <CreditsCard />
      </Page>
    </Screen>
  );
}
