import { useRoute } from '@react-navigation/native';
import NotFound from '../components/common/NotFound.js';
import Screen from '../components/common/Screen.js';
import PassportStatus from '../components/passport/PassportStatus.js';
import VisitForm from '../components/passport/VisitForm.js';
import { useVisit } from '../hooks/passport/usePassport.js';

export default function VisitScreen() {
  const { data: visit, error, refetch } = useVisit(useRoute().params.id);
  if (visit === null) return <NotFound title="This visit is not in your passport" />;
  return (
    <Screen title="Your visit" testID="visit">
      {visit ? (
        <VisitForm key={visit.id} visit={visit} />
      ) : (
        <PassportStatus error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
