import PropTypes from 'prop-types';
import { Keyboard, View } from 'react-native';
import { styles } from '../../styles/FindBar_styles.js';
import { countOf, formatCount } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';
import SearchField from '../common/SearchField.js';

function describeMatches(count, current) {
  if (count === 0) return 'No matches';
  if (!current) return countOf(count, 'match', 'matches');
  return `${formatCount(current)} of ${formatCount(count)}`;
}

export default function FindBar({ query, count, current, change, next, previous }) {
  const stepButton = (icon, label, step, testID) => (
    <IconButton
      icon={icon}
      label={label}
      color="onHeader"
      repeats
      disabled={!count}
      onPress={() => {
        Keyboard.dismiss();
        step();
      }}
      testID={testID}
    />
  );
  return (
    <View>
      <SearchField
        label="Find in text"
        value={query}
        onChangeText={change}
        // A quote that came with the link should be read, not covered by the keyboard.
        autoFocus={query === ''}
        testID="find-field"
      />
      {count !== null && (
        <View style={styles.results}>
          <AppText
            variant="label"
            color="onHeader"
            role="status"
            aria-live="polite"
            style={styles.count}
            testID="find-count"
          >
            {describeMatches(count, current)}
          </AppText>
          {stepButton('chevron-up', 'Previous match', previous, 'find-previous')}
          {stepButton('chevron-down', 'Next match', next, 'find-next')}
        </View>
      )}
    </View>
  );
}

FindBar.propTypes = {
  query: PropTypes.string.isRequired,
  count: PropTypes.number,
  current: PropTypes.number,
  change: PropTypes.func.isRequired,
  next: PropTypes.func.isRequired,
  previous: PropTypes.func.isRequired,
};
