import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '../theme/sizes.js';

// Only the controls take touches; the space between them belongs to the map.
const SEE_THROUGH = { pointerEvents: 'box-none' };
const FILL = { ...SEE_THROUGH, position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

export const styles = StyleSheet.create({
  overlay: FILL,
  middle: { ...SEE_THROUGH, flex: 1, marginHorizontal: space.md, marginBottom: space.xs },
  left: { ...FILL, right: TOUCH_TARGET + space.sm, justifyContent: 'space-between' },
  // Where a card leaves too little height, the buttons stand in two columns.
  right: {
    ...FILL,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  notice: SEE_THROUGH,
  buttons: { ...SEE_THROUGH, gap: space.sm },
  chipBar: { flexGrow: 0, flexShrink: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  chips: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.xs },
});
