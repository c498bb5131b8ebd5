import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { LEAD_IN, styles } from '../../styles/ReaderPage_styles.js';
import EmptyState from '../common/EmptyState.js';
import PageText from './PageText.js';

/** One page, scrolled to `target`. Only one is ever mounted, so a jump never lands on a guess. */
export default function ReaderPage({ lines, highlights, target, header, footer }) {
  const scrollRef = useRef(null);
  const columnRef = useRef(null);
  const targetRef = useRef(null);
  const targetLine = lines.find(({ start, text }) => start + text.length > target.offset);

  useEffect(() => {
    const scrollTo = (y) => scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
    if (target.offset === 0 || !targetLine) {
      scrollTo(0);
      return;
    }
    // A phone cannot measure a run inside a paragraph, but its rows of text fill it evenly.
    const share = Math.max(0, target.offset - targetLine.start) / targetLine.text.length;
    targetRef.current.measureLayout(columnRef.current, (_x, top, _width, height) =>
      scrollTo(top + share * height - LEAD_IN),
    );
  }, [target, targetLine]);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" testID="nomination-page">
      <View ref={columnRef} collapsable={false} style={styles.column}>
        {header}
        {lines[0].text === '' ? (
          <EmptyState
            icon="image-outline"
            title="No text on this page"
            detail="It may be a photograph or a map, which the original shows."
          />
        ) : (
          <View testID="nomination-text">
            <PageText
              lines={lines}
              highlights={highlights}
              currentOffset={target.offset}
              targetLine={targetLine}
              targetRef={targetRef}
            />
          </View>
        )}
        {footer}
      </View>
    </ScrollView>
  );
}

ReaderPage.propTypes = {
  lines: PropTypes.array.isRequired,
  highlights: PropTypes.array.isRequired,
  target: PropTypes.shape({ offset: PropTypes.number.isRequired }).isRequired,
  header: PropTypes.node,
  footer: PropTypes.node,
};
