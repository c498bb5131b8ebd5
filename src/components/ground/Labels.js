import PropTypes from 'prop-types';
import { memo } from 'react';
import { Text } from 'react-native';
import { shieldOf } from '../../domain/ground/routes.js';
import { useStyles } from '../../styles/Labels_styles.js';

// A name's width is only estimated, and one with many wide letters must not be cut short.
const SLACK = 24;

function boxOf({ kind, lines, align, left, top, width }) {
  const slack = kind === 'route' || lines > 1 ? 0 : SLACK;
  const shift = slack * { left: 0, center: 0.5, right: 1 }[align];
  return { left: left - shift, top, width: width + slack, textAlign: align };
}

/** The names and shields that `layOutLabels` gave room to, over Terrain. */
function Labels({ labels }) {
  const styles = useStyles();
  return labels.map(({ key, text, angle, ...label }) => (
    <Text
      key={key}
      numberOfLines={label.lines}
      allowFontScaling={false}
      style={[
        styles[label.kind],
        label.kind === 'route' && styles[`${shieldOf(text)}Shield`],
        boxOf(label),
        Boolean(angle) && { transform: [{ rotate: `${angle}deg` }] },
      ]}
      testID={`map-label-${label.kind}`}
    >
      {text}
    </Text>
  ));
}

Labels.propTypes = { labels: PropTypes.array.isRequired };

export default memo(Labels);
