import { useNavigation, useRoute } from '@react-navigation/native';
import RoadHeading from '../components/along/RoadHeading.js';
import FindScreen from '../components/browse/FindScreen.js';
import ShowOnMapButton from '../components/browse/ShowOnMapButton.js';
import EmptyState from '../components/common/EmptyState.js';
import ListRow from '../components/common/ListRow.js';
import NotFound from '../components/common/NotFound.js';
import PlaceList from '../components/place/PlaceList.js';
import { STATE_NAMES } from '../data/states.js';
import { offRoadText, stopText } from '../domain/along/roads.js';
import { countsText } from '../domain/browse/progress.js';
import { useAlong } from '../hooks/along/useAlong.js';

const NO_STOPS = (
  <EmptyState
    icon="car-outline"
    title="No listed place along this road"
    detail="The map shows what lies further off."
  />
);

export default function AlongScreen() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const state = params.state.toUpperCase();
  const isReversed = params.reverse === 'yes';
  const { road, course, nextState, places, counts, tally } = useAlong(
    params.road,
    state,
    isReversed,
  );
  if (!road) return <NotFound title={`The atlas has no road named ${params.road} in ${state}`} />;

  const heading = (items) => (
    <RoadHeading
      road={road}
      course={course}
      title={`${road.title}, ${STATE_NAMES[state]}`}
      places={items}
      onReverse={() => navigation.setParams({ reverse: isReversed ? undefined : 'yes' })}
    />
  );
  const onwards = nextState && (
    <ListRow
      icon="car"
      title={`Continue into ${STATE_NAMES[nextState]}`}
      onPress={() => navigation.push('Along', { ...params, road: road.road, state: nextState })}
      testID="along-next-state"
    />
  );
  return (
    <FindScreen
      title={road.title}
      subtitle={`${countsText(counts)} · ${STATE_NAMES[state]}`}
      actions={<ShowOnMapButton focus={{ state, road: road.road }} />}
      findLabel="Find a place or town"
      findsTowns
      items={places}
      tally={tally}
      renderList={({ items, text, empty }) => (
        <PlaceList
          places={items}
          detailFor={stopText}
          valueFor={offRoadText}
          topKey={text}
          ListHeaderComponent={items.length > 0 ? heading(items) : null}
          ListFooterComponent={onwards}
          ListEmptyComponent={road.count === 0 ? NO_STOPS : empty}
          testID="along-list"
        />
      )}
      testID="along-screen"
    />
  );
}
