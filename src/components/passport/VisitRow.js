import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { countOf, formatDate } from '../../utils/format.js';
import { takeawaysOf } from '../../domain/passport/takeaways.js';
import AppText from '../common/AppText.js';
import ListRow from '../common/ListRow.js';
import { visitShape } from './visitShape.js';

const MOST_TAKEAWAYS = 3;

function VisitRow({ visit }) {
  const navigation = useNavigation();
  const takeaways = takeawaysOf(visit);
  const styleAndEra = [visit.style, visit.era].filter(Boolean).join(' · ');
  return (
    <ListRow
      title={visit.placeName}
      onPress={() => navigation.push('Visit', { id: visit.id })}
      testID={`visit-row-${visit.placeId}`}
    >
      <AppText variant="caption" color="muted">
        {formatDate(visit.day)} · {visit.locality}
        {styleAndEra && `\n${styleAndEra}`}
      </AppText>
      {takeaways.slice(0, MOST_TAKEAWAYS).map((takeaway) => (
        <AppText key={takeaway}>{takeaway}</AppText>
      ))}
      {takeaways.length > MOST_TAKEAWAYS && (
        <AppText variant="caption" color="muted">
          And {countOf(takeaways.length - MOST_TAKEAWAYS, 'more takeaway')}
        </AppText>
      )}
      {takeaways.length === 0 && (
        <AppText variant="caption" color="accent">
          Add a takeaway
        </AppText>
      )}
    </ListRow>
  );
}

VisitRow.propTypes = { visit: visitShape.isRequired };

export default memo(VisitRow);
