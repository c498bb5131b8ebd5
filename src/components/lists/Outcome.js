import PropTypes from 'prop-types';
import { ScrollView, View } from 'react-native';
import { FOOT_TEXT, useStyles } from '../../styles/Lists_styles.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';

/** What the last change to a list did, with Undo, or why it was not stored. Only its words scroll. */
export default function Outcome({ changes: { outcome, undo, dismiss } }) {
  const styles = useStyles();
  const { error, earlier } = outcome;
  const { tone, title, detail } = error
    ? { tone: 'danger', title: 'The list was not changed', detail: error.message }
    : { tone: 'success', ...outcome };
  const button = { variant: 'plain', style: styles.outcomeButton };
  return (
    <View
      style={[styles.outcome, styles[tone]]}
      role={error ? 'alert' : 'status'}
      testID="list-outcome"
    >
      <ScrollView contentContainerStyle={styles.outcomeWords} tabIndex={0}>
        <AppText variant="label" color={tone} {...FOOT_TEXT}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" {...FOOT_TEXT}>
            {detail}
          </AppText>
        )}
      </ScrollView>
      <View style={styles.outcomeButtons}>
        {earlier && <Button label="Undo" onPress={undo} testID="undo" {...button} />}
        <Button label="OK" onPress={dismiss} testID="dismiss-outcome" {...button} />
      </View>
    </View>
  );
}

Outcome.propTypes = { changes: PropTypes.object.isRequired };
