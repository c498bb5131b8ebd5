import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useLastVisit, useMarkVisited } from '../../hooks/passport/usePassport.js';
import { useToday } from '../../hooks/common/useToday.js';
import { useStyles } from '../../styles/Passport_styles.js';
import { formatDate } from '../../utils/format.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import { placeShape } from '../place/placeShape.js';

function visitedLabel({ day, takeaway }, isToday) {
  if (!isToday) return `Visited ${formatDate(day)}`;
  return takeaway ? 'Visited today' : 'Visited today · Add a takeaway';
}

/** Place Detail's way into the passport: the last visit, if any, and a button to record today's. */
export default function VisitButton({ place, style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: visit } = useLastVisit(place.refNumber);
  const marking = useMarkVisited(place);
  const today = useToday();
  const isToday = visit?.day === today;
  return (
    <>
      {visit && (
        <Button
          label={visitedLabel(visit, isToday)}
          icon="checkmark-circle"
          variant="outlined"
          style={style}
          onPress={() => navigation.push('Visit', { id: visit.id })}
          testID="open-visit"
        />
      )}
      {!isToday && (
        <Button
          label={visit ? 'Mark visited again' : 'Mark visited'}
          icon="ribbon-outline"
          variant="outlined"
          style={style}
          busy={marking.isPending}
          onPress={() => marking.mutate()}
          testID="mark-visited"
        />
      )}
      {marking.error && (
        <View style={styles.wholeRow}>
          <Notice tone="danger" title="The visit was not saved" detail={marking.error.message} />
        </View>
      )}
    </>
  );
}

VisitButton.propTypes = { place: placeShape.isRequired, style: PropTypes.any };
