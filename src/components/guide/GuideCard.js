import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { GUIDE_VIEWS, VIEW_IDS } from '../../domain/guide/guideViews.js';
import { useGuideViews } from '../../hooks/guide/useGuideViews.js';
import { useStyles } from '../../styles/GuideCard_styles.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';
import { placeShape } from '../place/placeShape.js';

function standingOf({ job, report, saveError, failure }) {
  if (job) return { label: job.progress.question ? 'Needs you' : 'Writing', color: 'info' };
  if (saveError) return { label: 'Not saved', color: 'danger' };
  if (report) return { label: 'Saved', color: 'success' };
  return failure && { label: 'Failed', color: 'danger' };
}

/** The guide's table of contents. It reads only what is saved, and makes no request. */
export default function GuideCard({ place }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const views = useGuideViews(place);
  const open = (view) => navigation.navigate('Guide', { refNumber: place.refNumber, view });
  // A saved view costs nothing to open.
  const firstView = VIEW_IDS.find((view) => views[view].report) ?? VIEW_IDS[0];

  return (
    <Card title="Guide" testID="guide-card">
      <AppText color="muted">Six short histories, every fact sourced.</AppText>
      <View>
        {Object.entries(GUIDE_VIEWS).map(([view, { title, icon }]) => {
          const standing = standingOf(views[view]);
          return (
            <Tappable
              key={view}
              onPress={() => open(view)}
              style={styles.row}
              testID={`guide-view-${view}`}
            >
              <Icon name={icon} />
              <View style={styles.text}>
                <AppText variant="name">{title}</AppText>
                {standing && (
                  <AppText variant="caption" color={standing.color}>
                    {standing.label}
                  </AppText>
                )}
              </View>
              <Icon name="chevron-forward" size="small" color="outline" />
            </Tappable>
          );
        })}
      </View>
      <Button
        label="Open the guide"
        icon="book-outline"
        onPress={() => open(firstView)}
        testID="open-guide"
      />
    </Card>
  );
}

GuideCard.propTypes = { place: placeShape.isRequired };
