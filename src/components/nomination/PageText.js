import PropTypes from 'prop-types';
import { memo } from 'react';
import { Text } from 'react-native';
import { useStyles } from '../../styles/PageText_styles.js';
import AppText from '../common/AppText.js';

const LOOKS = {
  prose: { variant: 'prose' },
  heading: { variant: 'name', color: 'accent', role: 'heading', 'aria-level': 2 },
  form: { variant: 'body' },
  aside: { variant: 'caption', color: 'muted' },
};

/** A line's text with the matches that touch it marked. One match may run over several lines. */
function markMatches({ text, start }, highlights, currentOffset, styles) {
  const pieces = [];
  let done = 0;
  for (const { offset, end } of highlights) {
    if (end <= start || offset >= start + text.length) continue;
    const from = Math.max(0, offset - start);
    const isCurrent = offset === currentOffset;
    pieces.push(
      text.slice(done, from),
      <Text
        key={offset}
        style={isCurrent ? styles.currentMatch : styles.match}
        testID={isCurrent ? 'current-match' : 'match'}
      >
        {text.slice(from, end - start)}
      </Text>,
    );
    done = end - start;
  }
  return [...pieces, text.slice(done)];
}

/** One page of a nomination. `targetRef` is given the view of `targetLine`. */
function PageText({ lines, highlights, currentOffset, targetLine, targetRef }) {
  const styles = useStyles();
  return lines.map((line) => (
    <AppText
      key={line.start}
      ref={line === targetLine ? targetRef : undefined}
      selectable
      style={line.opensParagraph && (line.kind === 'aside' ? styles.aside : styles.paragraph)}
      {...LOOKS[line.kind]}
    >
      {markMatches(line, highlights, currentOffset, styles)}
    </AppText>
  ));
}

PageText.propTypes = {
  lines: PropTypes.array.isRequired,
  highlights: PropTypes.array.isRequired,
  currentOffset: PropTypes.number.isRequired,
  targetLine: PropTypes.object,
  targetRef: PropTypes.object.isRequired,
};

export default memo(PageText);
