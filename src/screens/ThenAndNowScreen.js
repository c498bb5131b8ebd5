import { useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import CameraObstacle from '../components/camera/CameraObstacle.js';
import Page from '../components/common/Page.js';
import Screen from '../components/common/Screen.js';
import { placeShape } from '../components/place/placeShape.js';
import { withPlace } from '../components/place/withPlace.js';
import ComparisonCard from '../components/thenAndNow/ComparisonCard.js';
import OverlayEditor from '../components/thenAndNow/OverlayEditor.js';
import { useCamera } from '../hooks/camera/useCamera.js';
import { useComparisons } from '../hooks/thenAndNow/useComparisons.js';

const PURPOSE = 'Then & Now lays an old photo over what your camera sees.';

function ThenAndNowScreen({ place }) {
  const { photoId } = useRoute().params;
  const page = useRef(null);
  const camera = useCamera();
  const comparing = useComparisons(place);
  const { comparisons, isLoading } = comparing;
  const [openedAt] = useState(() => new Date().toISOString());
  // The editor starts afresh from a comparison each time that one is lined up again.
  const [linedUp, setLinedUp] = useState({ turn: 0 });
  const hasCamera = camera.status === 'granted';

  function lineUp(comparison) {
    setLinedUp({ comparison, turn: linedUp.turn + 1 });
    page.current.scrollTo({ y: 0 });
  }
  const shownId = useRef(null);
  function showIfNew({ id, createdAt }, { layout }) {
    if (createdAt < openedAt || id !== comparisons[0].id || id === shownId.current) return;
    shownId.current = id;
    page.current.scrollTo({ y: layout.y });
  }

  return (
    <Screen title="Then & Now" subtitle={place.name} testID="then-and-now-screen">
      <Page ref={page}>
        <CameraObstacle camera={camera} purpose={PURPOSE} />
        {hasCamera && !isLoading && (
          <OverlayEditor
            key={linedUp.turn}
            place={place}
            linkedId={photoId}
            earlier={
              linedUp.comparison ?? comparisons.find((one) => !photoId || one.photoId === photoId)
            }
            camera={camera}
            comparing={comparing}
          />
        )}
        {comparisons.map((comparison) => (
          <ComparisonCard
            key={comparison.id}
            place={place}
            comparison={comparison}
            onLineUp={hasCamera ? () => lineUp(comparison) : undefined}
            onLayout={({ nativeEvent }) => showIfNew(comparison, nativeEvent)}
          />
        ))}
      </Page>
    </Screen>
  );
}

ThenAndNowScreen.propTypes = { place: placeShape.isRequired };

export default withPlace(ThenAndNowScreen);
