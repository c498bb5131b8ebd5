import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { KINDS } from '../../data/kinds.js';
import { localityOf, originOf } from '../../domain/place/placeText.js';
import { useVisitedIds } from '../../hooks/passport/useVisitedIds.js';
import AppText from '../common/AppText.js';
import ListRow from '../common/ListRow.js';
import Wrap from '../common/Wrap.js';
import SaveButton from '../lists/SaveButton.js';
import KeptMark from '../offline/KeptMark.js';
import LandmarkBadge from './LandmarkBadge.js';
import { placeShape } from './placeShape.js';

/**
 * A place in any list; it opens Place Detail. `title` and `detail` replace its name and locality,
 * children are further lines, `value` (a distance, say) sits on the right, and an `action` takes
 * the place of Save.
 */
function PlaceRow({ place, title, detail, children, ...rowProps }) {
  const navigation = useNavigation();
  const isVisited = useVisitedIds().has(place.refNumber);
  const origin = originOf(place);
  const lastLine = detail ?? localityOf(place);
  const needsDistinction = place.distinction && !String(lastLine).includes(place.distinction);
  return (
    <ListRow
      icon={KINDS[place.kind].icon}
      isTicked={isVisited}
      title={title ?? place.name}
      action={<SaveButton place={place} variant="icon" />}
      onPress={() => navigation.push('Place', { refNumber: place.refNumber })}
      testID={`place-row-${place.refNumber}`}
      {...rowProps}
    >
      {children}
      {needsDistinction && <AppText variant="caption">{place.distinction}</AppText>}
      {origin !== '' && <AppText variant="caption">{origin}</AppText>}
      <Wrap>
        <AppText variant="caption" color="muted">
          {lastLine}
        </AppText>
        {place.isLandmark && <LandmarkBadge />}
        {isVisited && (
          <AppText variant="caption" color="success">
            Visited
          </AppText>
        )}
      </Wrap>
      <KeptMark refNumber={place.refNumber} />
    </ListRow>
  );
}

PlaceRow.propTypes = {
  place: placeShape.isRequired,
  title: PropTypes.node,
  detail: PropTypes.node,
  children: PropTypes.node,
};

export default memo(PlaceRow);
