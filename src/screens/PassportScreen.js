import { View } from 'react-native';
import EmptyState from '../components/common/EmptyState.js';
import List from '../components/common/List';
import Screen from '../components/common/Screen.js';
import Counters from '../components/passport/Counters.js';
import PassportStatus from '../components/passport/PassportStatus.js';
import Transfer from '../components/passport/Transfer.js';
import VisitRow from '../components/passport/VisitRow.js';
import { usePassport } from '../hooks/passport/usePassport.js';
import { useStyles } from '../styles/Passport_styles.js';
import { countOf } from '../utils/format.js';

const keyOf = ({ id }) => id;
const renderVisit = ({ item }) => <VisitRow visit={item} />;

export default function PassportScreen() {
  const styles = useStyles();
  const { counts, visits, error, retry, showMore } = usePassport();
  const isOpen = visits && !error;
  return (
    <Screen
      title="Passport"
      subtitle={isOpen ? countOf(counts.visits, 'visit') : undefined}
      isRoot
      testID="passport"
    >
      {isOpen ? (
        <List
          data={visits}
          keyExtractor={keyOf}
          renderItem={renderVisit}
          onEndReached={showMore}
          ListHeaderComponent={
            <View style={styles.summary}>
              <Counters counts={counts} />
              <Transfer hasVisits={counts.visits > 0} />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon="ribbon-outline"
              title="No visits yet"
              detail="Open a place and tap Mark visited, or import a passport from another phone. The file carries your lists too."
            />
          }
          testID="visit-list"
        />
      ) : (
        <PassportStatus error={error} onRetry={retry} />
      )}
    </Screen>
  );
}
