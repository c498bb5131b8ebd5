import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/Report_styles.js';
import { provenanceNotes } from '../../domain/guide/guideText.js';
import { numberCitations, paragraphsOf, sectionsOf } from '../../domain/guide/layout.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import { reportShape } from './guideShapes.js';
import Paragraph from './Paragraph.js';
import SourceRow from './SourceRow.js';

const NOTE_ICONS = {
  nomination: 'document-text-outline',
  photos: 'images-outline',
  check: 'checkmark-done-outline',
  dropped: 'funnel-outline',
  author: 'create-outline',
};

/** The history under its headings, then its sources and how it was made. */
export default function Report({ refNumber, report }) {
  const styles = useStyles();
  const citations = numberCitations(report);
  return (
    <View style={styles.report} testID="guide-report">
      {sectionsOf(report).map(({ heading, claims }) => (
        <View key={heading} style={styles.section}>
          {heading && (
            <AppText variant="title" color="accent" role="heading" aria-level={3}>
              {heading}
            </AppText>
          )}
          {paragraphsOf(claims).map((some) => (
            <Paragraph
              key={claims.indexOf(some[0])}
              refNumber={refNumber}
              claims={some}
              citations={citations}
            />
          ))}
        </View>
      ))}

      <Card title="Sources">
        <View>
          {[...citations.values()].map((citation) => (
            <SourceRow key={citation.id} citation={citation} />
          ))}
        </View>
      </Card>

      <Card title="How this was made" testID="guide-provenance">
        {Object.entries(provenanceNotes(report)).map(([topic, note]) => (
          <View key={topic} style={styles.note}>
            <Icon name={NOTE_ICONS[topic]} color="muted" />
            <AppText variant="caption" color="muted" style={styles.noteText}>
              {note}
            </AppText>
          </View>
        ))}
      </Card>
    </View>
  );
}

Report.propTypes = { refNumber: PropTypes.string.isRequired, report: reportShape.isRequired };
