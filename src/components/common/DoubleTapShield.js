import { View } from 'react-native';
import { useLastTapStore } from '../../store/lastTapStore.js';
import { shieldAt } from '../../styles/DoubleTapShield_styles.js';

const takeTouch = () => true;

/**
 * Covers the spot just tapped, so that a second tap cannot land on whatever the first put there.
 * Each window has one as its last child: the app's, and every sheet's.
 */
export default function DoubleTapShield() {
  const spot = useLastTapStore((store) => store.spot);
  return (
    spot && (
      <View
        collapsable={false}
        aria-hidden
        onStartShouldSetResponder={takeTouch}
        style={shieldAt(spot)}
        testID="double-tap-shield"
      />
    )
  );
}
