import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useWindowDimensions } from 'react-native';
import { KINDS } from '../../data/kinds.js';
import { addressLineOf, wayFrom } from '../../domain/map/whereabouts.js';
import { firstSentence } from '../../domain/place/firstSentence.js';
import { useVisitedIds } from '../../hooks/passport/useVisitedIds.js';
import { usePlaceSummary } from '../../hooks/place/usePlaceSummary.js';
import AppText from '../common/AppText.js';
import Wrap from '../common/Wrap.js';
import LandmarkBadge from '../place/LandmarkBadge.js';
import { placeShape } from '../place/placeShape.js';
import CardLink from './CardLink.js';

const SHORT_SCREEN = 640;

/** A place on the map's card. It opens Place Detail. `number` is its stop on a list. */
export default function ChosenPlace({ place, number, position, isLeftOut }) {
  const navigation = useNavigation();
  const summary = usePlaceSummary(place);
  const isVisited = useVisitedIds().has(place.refNumber);
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const facts = [
    wayFrom(position, place),
    KINDS[place.kind].label,
    place.boundary && 'Approximate outline',
    isVisited && 'Visited',
    isLeftOut && 'Outside your filters',
  ];
  return (
    <CardLink
      title={number ? `${number}. ${place.name}` : place.name}
      onPress={() => navigation.push('Place', { refNumber: place.refNumber })}
      testID="map-card"
    >
      <AppText variant="caption" color="muted" numberOfLines={isShort ? 1 : 2}>
        {addressLineOf(place)}
      </AppText>
      <Wrap>
        <AppText variant="caption" color="accent">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        {place.isLandmark && <LandmarkBadge />}
      </Wrap>
      {summary && (
        <AppText variant="caption" numberOfLines={isShort ? 2 : 4} testID="map-card-summary">
          {summary.source === 'wikipedia' && 'From Wikipedia: '}
          {firstSentence(summary.text)}
        </AppText>
      )}
    </CardLink>
  );
}

ChosenPlace.propTypes = {
  place: placeShape.isRequired,
  number: PropTypes.number,
  position: PropTypes.object,
  isLeftOut: PropTypes.bool,
};
