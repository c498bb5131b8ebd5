import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { STATE_NAMES } from '../../data/states.js';
import { countOf } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';
import ListRow from '../common/ListRow.js';

function regionLinks({ kind, title, stateCode: state, members }) {
  if (kind === 'state') {
    const params = { screen: 'State', params: { state }, initial: false };
    return { route: ['Tabs', { screen: 'Browse', params }], focus: { state } };
  }
  const focus =
    kind === 'town' ? { state, town: title } : { state, county: JSON.parse(members)[0] };
  return { route: [kind === 'town' ? 'FoundTown' : 'FoundCounty', focus], focus };
}

function regionRow(region) {
  const { kind, title, stateCode: state, count } = region;
  return {
    id: `${kind}-${state}-${title}`,
    icon: 'location-outline',
    title: kind === 'state' ? title : `${title}, ${STATE_NAMES[state]}`,
    detail: countOf(count, 'listed place'),
    ...regionLinks(region),
  };
}

const topicRow = ({ title, text, count }, index) => ({
  id: index === 0 ? 'topic' : `other-topic-${index}`,
  icon: 'albums-outline',
  title,
  detail: count === 1 ? '1 place' : `See all ${countOf(count, 'place')}`,
  route: ['Topic', { q: text }],
  focus: { topic: text },
});

const roadRow = ({ road, stateCode: state, title, count }) => ({
  id: `road-${state}-${road}`,
  icon: 'car-outline',
  title: `${title} in ${STATE_NAMES[state]}`,
  detail: `${countOf(count, 'place')} along the road`,
  route: ['Along', { state, road }],
  focus: { state, road },
});

const pointRow = ({ lat, lon }) => ({
  id: 'point',
  icon: 'map-outline',
  title: `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
  detail: 'Open the map here',
  route: ['MapFocus', { lat, lon }],
});

/** What a search names besides places, as rows for `Destinations`. */
export const destinationsOf = ({ point, regions, roads, topic }) => [
  ...(point ? [pointRow(point)] : []),
  ...regions.map(regionRow),
  ...(topic ? [topic, ...topic.others] : []).filter(({ count }) => count > 0).map(topicRow),
  ...roads.map(roadRow),
];

/** Towns, topics and the like, above the places. Each opens as a list, or on the map. */
export default function Destinations({ rows }) {
  const navigation = useNavigation();
  return rows.map(({ id, icon, title, detail, route, focus }) => (
    <ListRow
      key={id}
      icon={icon}
      title={title}
      onPress={() => navigation.navigate(...route)}
      action={
        focus && (
          <IconButton
            icon="map-outline"
            label={`Show ${title} on the map`}
            onPress={() => navigation.push('MapFocus', focus)}
            testID={`map-${id}`}
          />
        )
      }
      testID={`search-${id}`}
    >
      <AppText variant="caption" color="muted">
        {detail}
      </AppText>
    </ListRow>
  ));
}

Destinations.propTypes = { rows: PropTypes.array.isRequired };
