import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/common/AppText.js';
import Icon from '../components/common/Icon.js';
import Tappable from '../components/common/Tappable.js';
import { useStyles } from '../styles/BottomBar_styles.js';

export default function BottomBar({ tabs }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.tabs} role="tablist">
        {tabs.map(({ name, icon, selected, onPress }) => (
          <Tappable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={onPress}
            style={styles.tab}
            testID={`tab-${name.toLowerCase()}`}
          >
            <View style={[styles.iconWell, selected && styles.selectedWell]}>
              <Icon
                name={selected ? icon : `${icon}-outline`}
                color={selected ? 'accent' : 'muted'}
              />
            </View>
            <AppText
              variant="tab"
              color={selected ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {name}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

BottomBar.propTypes = {
  tabs: PropTypes.arrayOf(
    PropTypes.shape({
      name: PropTypes.string.isRequired,
      icon: PropTypes.string.isRequired,
      selected: PropTypes.bool.isRequired,
      onPress: PropTypes.func.isRequired,
    }),
  ).isRequired,
};
