import PropTypes from 'prop-types';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from '../../styles/Page_styles.js';

/** The scrolling body of a screen: a padded column of cards, clear of the home bar. */
export default function Page({ hero, children, ...scrollProps }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      {...scrollProps}
    >
      {hero}
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

Page.propTypes = { hero: PropTypes.node, children: PropTypes.node };
