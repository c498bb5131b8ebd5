import PropTypes from 'prop-types';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { reportAsSpeech, reportAsText } from '../../domain/guide/guideText.js';
import { GUIDE_VIEWS, VIEW_IDS } from '../../domain/guide/guideViews.js';
import { awaitingCheck } from '../../domain/guide/versions.js';
import { useGuideView } from '../../hooks/guide/useGuideView.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import ListenButton from '../common/ListenButton.js';
import Page from '../common/Page.js';
import Wrap from '../common/Wrap.js';
import { placeShape } from '../place/placeShape.js';
import { viewShape } from './guideShapes.js';
import KindsKey from './KindsKey.js';
import Report from './Report.js';
import ReportActions from './ReportActions.js';
import UnfinishedCheck from './UnfinishedCheck.js';
import ViewStatus from './ViewStatus.js';

export default function GuideView({ place, view, onChoose }) {
  const guide = useGuideView(place, view);
  const { draft, job, availability, isLoading } = guide;
  const navigation = useNavigation();
  const [wantsDraft, setWantsDraft] = useState(false);
  const report = (wantsDraft && draft) || guide.report;
  const page = useRef(null);
  const next = VIEW_IDS[VIEW_IDS.indexOf(view) + 1];

  function regenerate() {
    setWantsDraft(false);
    guide.write();
    page.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <Page ref={page} tabIndex={0}>
      <AppText variant="display" role="heading" aria-level={2}>
        {GUIDE_VIEWS[view].title}
      </AppText>
      {!isLoading && <ViewStatus {...guide} />}
      {!job && awaitingCheck(guide) && (
        <UnfinishedCheck
          availability={availability}
          onFinish={guide.finishCheck}
          draft={
            draft && {
              isShown: wantsDraft,
              toggle: () => setWantsDraft(!wantsDraft),
              discard: guide.discardDraft,
            }
          }
        />
      )}
      {report && (
        <>
          <Wrap>
            <ListenButton text={reportAsSpeech(view, report)} />
          </Wrap>
          <Report
            key={`${report.createdAt} ${report.claims.length}`}
            refNumber={place.refNumber}
            report={report}
          />
          <ReportActions
            key={`actions ${report.createdAt}`}
            text={reportAsText(place, view, report)}
            availability={availability}
            canRegenerate={!job && !draft}
            onRegenerate={regenerate}
          />
          {next && (
            <Button
              label={`Next: ${GUIDE_VIEWS[next].title}`}
              onPress={() => onChoose(next)}
              testID="guide-next"
            />
          )}
        </>
      )}
      {!isLoading && !report && availability === 'noKey' && (
        <Button
          label="Read the nomination, with no key"
          icon="document-text-outline"
          onPress={() => navigation.push('Nomination', { refNumber: place.refNumber })}
          testID="guide-read-nomination"
        />
      )}
      {!isLoading && !report && <KindsKey />}
    </Page>
  );
}

GuideView.propTypes = {
  place: placeShape.isRequired,
  view: viewShape.isRequired,
  onChoose: PropTypes.func.isRequired,
};
