import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/ListTabs_styles.js';
import AppText from '../common/AppText.js';
import Tappable from '../common/Tappable.js';

/** The ways to look at one list, such as by town or by county. `tabs` maps each to its label. */
export default function ListTabs({ tabs, chosen, onChoose }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {Object.entries(tabs).map(([key, label]) => (
        <Tappable
          key={key}
          role="tab"
          aria-selected={key === chosen}
          onPress={() => onChoose(key)}
          style={[styles.tab, key === chosen && styles.chosen]}
          testID={`list-tab-${key}`}
        >
          <AppText variant="label" color={key === chosen ? 'accent' : 'muted'}>
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

ListTabs.propTypes = {
  tabs: PropTypes.objectOf(PropTypes.string).isRequired,
  chosen: PropTypes.string.isRequired,
  onChoose: PropTypes.func.isRequired,
};
