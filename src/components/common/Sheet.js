import PropTypes from 'prop-types';
import { createContext, useRef } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../styles/Sheet_styles.js';
import AppText from './AppText.js';
import DoubleTapShield from './DoubleTapShield.js';
import IconButton from './IconButton.js';
import Tappable from './Tappable.js';

/** A ref that UnsavedGuard fills with a function, which then decides whether the sheet closes. */
export const SheetGuard = createContext(null);

/** A bottom sheet, open for as long as it is rendered. Turn `scrolls` off to hold a List. */
export default function Sheet({ title, onClose, scrolls = true, children, testID }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const guard = useRef(null);
  const close = () => (guard.current ? guard.current(onClose) : onClose());
  const content = <SheetGuard value={guard}>{children}</SheetGuard>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Tappable role="none" style={styles.outside} onPress={close} tabIndex={-1} aria-hidden />
        <View
          style={[styles.sheet, !scrolls && styles.tall, { paddingBottom: insets.bottom }]}
          testID={testID}
        >
          <View style={styles.top}>
            <AppText variant="title" role="heading" aria-level={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label="Close"
              color="muted"
              onPress={close}
              testID="sheet-close"
            />
          </View>
          {scrolls ? (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {content}
            </ScrollView>
          ) : (
            content
          )}
        </View>
      </KeyboardAvoidingView>
      <DoubleTapShield />
    </Modal>
  );
}

Sheet.propTypes = {
  title: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
  scrolls: PropTypes.bool,
  children: PropTypes.node,
  testID: PropTypes.string,
};
