import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { GUIDE_VIEWS, VIEW_IDS } from '../../domain/guide/guideViews.js';
import { useAiAvailability } from '../../hooks/ai/useAiAvailability.js';
import { useGuideViews } from '../../hooks/guide/useGuideViews.js';
import { styles } from '../../styles/GuideCard_styles.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Chip from '../common/Chip.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';
import Wrap from '../common/Wrap.js';
import { placeShape } from '../place/placeShape.js';

const NEEDS = { noKey: 'Needs your own AI key', offline: 'Needs a connection to write a new view' };

function standingOf({ job, report, saveError, failure }) {
  if (job) return job.progress.question ? 'Needs you' : 'Writing';
  if (saveError) return 'Not saved';
  if (report) return 'Saved';
  return failure ? 'Failed' : null;
}

/** The way into the guide. It reads only what is saved, and makes no request. */
export default function GuideCard({ place }) {
  const navigation = useNavigation();
  const availability = useAiAvailability();
  const views = useGuideViews(place);
  const open = (view) => navigation.navigate('Guide', { refNumber: place.refNumber, view });
  // A saved view costs nothing to open.
  const firstView = VIEW_IDS.find((view) => views[view].report) ?? VIEW_IDS[0];
  const offered = VIEW_IDS.filter((view) => availability === 'ready' || standingOf(views[view]));

  return (
    <Card testID="guide-card">
      <Tappable onPress={() => open(firstView)} style={styles.row} testID="open-guide">
        <Icon name="book-outline" size="large" />
        <View style={styles.text}>
          <AppText variant="name">Open the guide</AppText>
          <AppText variant="caption">Six short histories, every fact sourced</AppText>
          {availability in NEEDS && (
            <AppText variant="caption" color="muted" testID="guide-needs">
              {NEEDS[availability]}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size="small" color="outline" />
      </Tappable>
      {offered.length > 0 && (
        <Wrap>
          {offered.map((view) => (
            <Chip
              key={view}
              label={[GUIDE_VIEWS[view].tab, standingOf(views[view])].filter(Boolean).join(' · ')}
              onPress={() => open(view)}
              testID={`guide-view-${view}`}
            />
          ))}
        </Wrap>
      )}
    </Card>
  );
}

GuideCard.propTypes = { place: placeShape.isRequired };
