import { View } from 'react-native';
import ListTabs from '../components/browse/ListTabs.js';
import IconButton from '../components/common/IconButton.js';
import Screen from '../components/common/Screen.js';
import FilterBar from '../components/filters/FilterBar.js';
import NearbyPlaces from '../components/nearby/NearbyPlaces.js';
import NoPosition from '../components/nearby/NoPosition.js';
import { useNearMe } from '../hooks/nearby/useNearMe.js';
import { styles } from '../styles/ListHeading_styles.js';

const VIEWS = { around: 'All around', ahead: 'Ahead' };

function subtitleOf({ isUpdating, isHeld }) {
  if (isUpdating) return 'Updating your position…';
  return isHeld ? 'Order held while you read' : 'Nearest first, as the crow flies';
}

export default function NearbyScreen() {
  const me = useNearMe();
  const isUpdating = Boolean(me.nearby) && me.status === 'locating';
  return (
    <Screen
      title="Near me"
      subtitle={subtitleOf({ isUpdating, isHeld: me.isHeld })}
      actions={
        me.nearby && (
          <IconButton
            icon="refresh"
            label="Update my position"
            color="onHeader"
            disabled={isUpdating}
            onPress={me.refresh}
            testID="nearby-refresh"
          />
        )
      }
      testID="nearby-screen"
    >
      {me.nearby ? (
        <>
          <FilterBar />
          {me.offersAhead && <ListTabs tabs={VIEWS} chosen={me.view} onChoose={me.setView} />}
          <View style={styles.page} testID="nearby-places" {...me.holdProps}>
            <NearbyPlaces
              {...me.nearby}
              position={me.position}
              view={me.view}
              topKey={me.topKey}
              onScroll={me.onScroll}
            />
          </View>
        </>
      ) : (
        <NoPosition status={me.status} onRequest={me.refresh} />
      )}
    </Screen>
  );
}
