import PropTypes from 'prop-types';
import { useRef } from 'react';
import { GUIDE_VIEWS, VIEW_IDS } from '../../domain/guide/guideViews.js';
import { useGuideView } from '../../hooks/guide/useGuideView.js';
import { reportAsText } from '../../domain/guide/guideText.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Page from '../common/Page.js';
import { placeShape } from '../place/placeShape.js';
import { viewShape } from './guideShapes.js';
import KindsKey from './KindsKey.js';
import Report from './Report.js';
import ReportActions from './ReportActions.js';
import ViewStatus from './ViewStatus.js';

export default function GuideView({ place, view, onChoose }) {
  const guide = useGuideView(place, view);
  const { report, job, availability, isLoading } = guide;
  const page = useRef(null);
  const next = VIEW_IDS[VIEW_IDS.indexOf(view) + 1];

  function regenerate() {
    guide.write();
    page.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <Page ref={page} tabIndex={0}>
      <AppText variant="display" role="heading" aria-level={2}>
        {GUIDE_VIEWS[view].title}
      </AppText>
      {!isLoading && <ViewStatus {...guide} />}
      {report && (
        <>
          <Report key={report.createdAt} refNumber={place.refNumber} report={report} />
          <ReportActions
            key={`actions ${report.createdAt}`}
            text={reportAsText(place, view, report)}
            availability={availability}
            isWriting={Boolean(job)}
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
      {!isLoading && !report && <KindsKey />}
    </Page>
  );
}

GuideView.propTypes = {
  place: placeShape.isRequired,
  view: viewShape.isRequired,
  onChoose: PropTypes.func.isRequired,
};
