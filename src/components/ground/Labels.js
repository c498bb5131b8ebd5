import PropTypes from 'prop-types';
import { memo } from 'react';
import { Text } from 'react-native';
import { shieldOf } from '../../domain/ground/routes.js';
import { useStyles } from '../../styles/Labels_styles.js';

/** The names and shields that `layOutLabels` gave room to, over Terrain. */
function Labels({ labels }) {
  const styles = useStyles();
  return labels.map(({ key, kind, text, lines, align, left, top, width, angle }) => (
    <Text
      key={key}
      numberOfLines={lines}
      allowFontScaling={false}
      style={[
        styles[kind],
        kind === 'route' && styles[`${shieldOf(text)}Shield`],
        { left, top, width, textAlign: align },
        Boolean(angle) && { transform: [{ rotate: `${angle}deg` }] },
      ]}
      testID={`map-label-${kind}`}
    >
      {text}
    </Text>
  ));
}

Labels.propTypes = { labels: PropTypes.array.isRequired };

export default memo(Labels);
