import PropTypes from 'prop-types';
import { FlatList, View } from 'react-native';
import { useReturnToTop } from '../../hooks/browse/useReturnToTop.js';

/** A covered screen measures every row as empty; believing that would lose the scroll position. */
function Cell({ onLayout, style, children }) {
  const measureIfShown = (event) => event.nativeEvent.layout.width > 0 && onLayout?.(event);
  return (
    <View style={style} onLayout={measureIfShown}>
      {children}
    </View>
  );
}

Cell.propTypes = { onLayout: PropTypes.func, style: PropTypes.any, children: PropTypes.node };

/** On the web FlashList mounts every row once another screen covers it, so FlatList stands in. */
export default function List({ topKey, ...listProps }) {
  const list = useReturnToTop(topKey);
  // Covered just after a scroll, the list last hears of offset 0, so it is told again when shown.
  const reportOffset = () => list.current?.getScrollableNode().dispatchEvent(new Event('scroll'));
  return (
    <FlatList
      ref={list}
      onLayout={reportOffset}
      keyboardShouldPersistTaps="handled"
      CellRendererComponent={Cell}
      initialNumToRender={14}
      windowSize={5}
      {...listProps}
    />
  );
}

List.propTypes = { topKey: PropTypes.string };
