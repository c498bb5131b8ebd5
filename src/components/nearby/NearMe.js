import { useNavigation } from '@react-navigation/native';
import { useNearby } from '../../hooks/nearby/useNearby.js';
import { usePosition } from '../../hooks/nearby/usePosition.js';
import { wayTo } from '../../domain/place/placeText.js';
import AppText from '../common/AppText.js';
import ListRow from '../common/ListRow.js';

const WITHOUT_POSITION = {
  unasked: 'See the places around you. Your position stays on this device.',
  locating: 'Finding your position…',
  failed: 'Your position could not be found. Tap to try again.',
};

const describeNearest = ([nearest]) =>
  nearest ? `${nearest.name}, ${wayTo(nearest)}` : 'No mapped place matches the filters.';

/** The row on Browse. It asks for the position only when tapped, and goes away if refused. */
export default function NearMe() {
  const navigation = useNavigation();
  const { status, position, requestPosition } = usePosition();
  const nearby = useNearby(position);
  if (status === 'denied') return null;

  async function open() {
    const hasPosition = nearby || (await requestPosition());
    // A slow fix must not pull the user away from wherever they have gone since.
    if (hasPosition && navigation.isFocused()) navigation.navigate('Nearby');
  }

  const district = nearby?.districts[0];
  return (
    <ListRow icon="navigate" title="Near me" onPress={open} testID="near-me">
      {district && (
        <AppText variant="caption" color="accent">
          You are in {district.name}
        </AppText>
      )}
      <AppText variant="caption" color="muted" aria-live="polite">
        {nearby ? describeNearest(nearby.places) : WITHOUT_POSITION[status]}
      </AppText>
    </ListRow>
  );
}
