import IconButton from '../components/common/IconButton.js';
import Screen from '../components/common/Screen.js';
import FilterBar from '../components/filters/FilterBar.js';
import NearbyPlaces from '../components/nearby/NearbyPlaces.js';
import NoPosition from '../components/nearby/NoPosition.js';
import { useNearby } from '../hooks/nearby/useNearby.js';

export default function NearbyScreen() {
  const { status, nearby, requestPosition } = useNearby();
  const isStale = Boolean(nearby) && status === 'locating';
  return (
    <Screen
      title="Near me"
      subtitle={isStale ? 'Updating your position…' : 'Nearest first, as the crow flies'}
      actions={
        nearby && (
          <IconButton
            icon="refresh"
            label="Update my position"
            color="onHeader"
            disabled={isStale}
            onPress={requestPosition}
            testID="nearby-refresh"
          />
        )
      }
      testID="nearby-screen"
    >
      {nearby ? (
        <>
          <FilterBar />
          <NearbyPlaces {...nearby} />
        </>
      ) : (
        <NoPosition status={status} onRequest={requestPosition} />
      )}
    </Screen>
  );
}
