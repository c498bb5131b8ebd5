import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../styles/Screen_styles.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

function BackButton() {
  const navigation = useNavigation();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
  return (
    <IconButton icon="chevron-back" label="Back" color="onHeader" onPress={goBack} testID="back" />
  );
}

function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label="Settings"
      color="onHeader"
      onPress={() => navigation.navigate('Settings')}
      testID="open-settings"
    />
  );
}

// The header does not scroll, so at the largest text sizes it must leave room for the page.
const HEADER_TEXT = { maxFontSizeMultiplier: 1.4 };

/**
 * A screen: the burgundy header, then its children. A tab's first screen is `isRoot`, and has a
 * large title and Settings in place of Back. `actions` sit beside the title and `toolbar` beneath.
 */
export default function Screen({
  title,
  titleLines,
  subtitle,
  isRoot,
  actions,
  toolbar,
  children,
  testID,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={styles.bar}>
          {!isRoot && <BackButton />}
          <View style={[styles.titles, isRoot && styles.rootTitles]}>
            <AppText
              variant={isRoot ? 'display' : 'title'}
              color="onHeader"
              role="heading"
              numberOfLines={titleLines}
              {...HEADER_TEXT}
            >
              {title}
            </AppText>
            {subtitle && (
              <AppText
                variant="caption"
                color="onHeaderMuted"
                testID="header-subtitle"
                {...HEADER_TEXT}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
          {isRoot && <SettingsButton />}
        </View>
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

Screen.propTypes = {
  title: PropTypes.string.isRequired,
  titleLines: PropTypes.number,
  subtitle: PropTypes.string,
  isRoot: PropTypes.bool,
  actions: PropTypes.node,
  toolbar: PropTypes.node,
  children: PropTypes.node,
  testID: PropTypes.string,
};
