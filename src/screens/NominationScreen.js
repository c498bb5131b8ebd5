import { useRoute } from '@react-navigation/native';
import Button from '../components/common/Button.js';
import IconButton from '../components/common/IconButton.js';
import Notice from '../components/common/Notice.js';
import Page from '../components/common/Page.js';
import Progress from '../components/common/Progress.js';
import Screen from '../components/common/Screen.js';
import FindBar from '../components/nomination/FindBar.js';
import LargeFileQuestion from '../components/nomination/LargeFileQuestion.js';
import NominationMissing from '../components/nomination/NominationMissing.js';
import Reader from '../components/nomination/Reader.js';
import { placeShape } from '../components/place/placeShape.js';
import { withPlace } from '../components/place/withPlace.js';
import { useNomination } from '../hooks/nomination/useNomination.js';
import { useNominationReader } from '../hooks/nomination/useNominationReader.js';

function NominationScreen({ place }) {
  const { nomination, progress, failure, ...loading } = useNomination(place);
  const { find, ...reader } = useNominationReader(nomination, useRoute().params);
  const hasText = nomination?.status === 'text';
  const isFinding = hasText && find.query !== null;

  const status = progress && (
    <Progress
      label={progress.label}
      fraction={progress.fraction}
      onCancel={loading.cancel}
      testID="nomination-progress"
    />
  );
  const notSaved = nomination?.isSaved === false && (
    <Notice
      tone="danger"
      title={loading.hasSaveFailedAgain ? 'Still not saved' : 'Not saved for offline reading'}
      detail="You can read it now. To keep it, free some space on the device."
      testID="nomination-not-saved"
    >
      <Button
        label="Retry"
        variant="outlined"
        onPress={loading.saveAgain}
        testID="save-nomination"
      />
    </Notice>
  );

  return (
    <Screen
      title="Nomination"
      subtitle={isFinding ? undefined : place.name}
      actions={
        hasText && (
          <IconButton
            icon={isFinding ? 'close' : 'search'}
            label={isFinding ? 'Stop finding' : 'Find in text'}
            color="onHeader"
            onPress={isFinding ? find.close : find.open}
            testID="toggle-find"
          />
        )
      }
      toolbar={isFinding && <FindBar {...find} />}
      testID="nomination-screen"
    >
      {hasText && (
        <Reader nomination={nomination} reader={reader} notice={notSaved} status={status} />
      )}
      {!hasText && progress && <Page>{status}</Page>}
      {!hasText && !progress && (
        <NominationMissing
          place={place}
          nomination={nomination}
          failure={failure}
          onRetry={loading.retry}
        />
      )}
      <LargeFileQuestion question={progress?.question} />
    </Screen>
  );
}

NominationScreen.propTypes = { place: placeShape.isRequired };

export default withPlace(NominationScreen);
