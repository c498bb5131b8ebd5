import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useHeading } from '../../hooks/identify/useHeading.js';
import { useIdentify } from '../../hooks/identify/useIdentify.js';
import { useStyles } from '../../styles/Identify_styles.js';
import { compassPoint } from '../../utils/format.js';
import { wayTo } from '../../domain/place/placeText.js';
import LiveCamera from '../camera/LiveCamera.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Page from '../common/Page.js';
import Progress from '../common/Progress.js';
import PlaceRow from '../place/PlaceRow.js';
import HeadingPicker from './HeadingPicker.js';
import IdentifyNotices from './IdentifyNotices.js';
import IdentifyResult from './IdentifyResult.js';

const readout = (degrees) =>
  degrees === null ? 'Hold the phone upright' : `${degrees}° ${compassPoint(degrees)}`;

/** The live view with its heading and the Identify button, and then the result. */
export default function Viewfinder({ camera, location }) {
  const styles = useStyles();
  const { degrees, isCalibrated, hasCompass, setDegrees } = useHeading();
  const identify = useIdentify({ camera, heading: degrees, location });
  if (identify.outcome?.matches) {
    return <IdentifyResult outcome={identify.outcome} onDone={identify.dismiss} />;
  }

  const liveView = (
    <LiveCamera camera={camera} style={styles.camera}>
      <View style={styles.readout}>
        <AppText variant="label" color="onMedia" testID="heading">
          {readout(degrees)}
        </AppText>
      </View>
      {identify.nearestAhead && (
        <View style={[styles.rows, styles.ahead]} testID="nearest-ahead">
          <PlaceRow
            place={identify.nearestAhead}
            detail={`Nearest listed place ahead, ${wayTo(identify.nearestAhead)}`}
          />
        </View>
      )}
    </LiveCamera>
  );
  return (
    <Page hero={liveView} contentContainerStyle={styles.page}>
      {!hasCompass && <HeadingPicker degrees={degrees} onChange={setDegrees} />}
      <IdentifyNotices
        identify={identify}
        heading={degrees}
        isCalibrated={isCalibrated}
        accuracyMeters={location.position?.accuracyMeters}
      />
      {identify.isWorking ? (
        <Progress label="Identifying" onCancel={identify.cancel} />
      ) : (
        <Button
          label="Identify"
          icon="scan-outline"
          disabled={!identify.canStart}
          onPress={identify.start}
          testID="identify"
        />
      )}
    </Page>
  );
}

Viewfinder.propTypes = {
  camera: PropTypes.object.isRequired,
  location: PropTypes.object.isRequired,
};
