import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/Report_styles.js';
import {
  droppedNote,
  numberCitations,
  provenanceNotes,
  sectionsOf,
} from '../../domain/guide/guideText.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import Notice from '../common/Notice.js';
import CitationLink from './CitationLink.js';
import Claim from './Claim.js';
import { reportShape } from './guideShapes.js';

const NOTE_ICONS = {
  nomination: 'document-text-outline',
  photos: 'images-outline',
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
          <AppText variant="title" color="accent" role="heading" aria-level={3}>
            {heading}
          </AppText>
          {claims.map((claim, index) => (
            <Claim key={index} refNumber={refNumber} claim={claim} citations={citations} />
          ))}
        </View>
      ))}

      {report.claims.length === 0 ? (
        <Notice
          title={report.dropped > 0 ? 'Nothing passed the check' : 'The model found nothing to say'}
          detail={`${droppedNote(report.dropped)} Regenerate, or choose another model in Settings.`}
          testID="guide-empty"
        />
      ) : (
        <Card title="Sources">
          <View>
            {[...citations.values()].map((citation) => (
              <CitationLink key={citation.id} citation={citation} withTitle />
            ))}
          </View>
        </Card>
      )}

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
