import PropTypes from 'prop-types';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { CHIP_GAP, STRIP_MARGIN, styles } from '../../styles/FilterBar_styles.js';
import { clamp } from '../../utils/clamp.js';
import Chip from '../common/Chip.js';

/** Chips, each with its `name`, that scroll to show those selected: above all, the one just pressed. */
export default function ChipStrip({ chips }) {
  const strip = useRef(null);
  // Widths and not positions, since the web reports no layout for a chip that has only moved.
  const widths = useRef({});
  const [lastPressed, setLastPressed] = useState(null);
  const selected = chips.filter((chip) => chip.selected).map(({ name }) => name);
  const wanted = selected.includes(lastPressed) ? lastPressed : selected.at(-1);

  function reveal() {
    if (!wanted) return;
    const names = chips.map(({ name }) => name);
    const roomForFirst = (count) =>
      names
        .slice(0, count)
        .reduce((sum, name) => sum + (widths.current[name] ?? 0) + CHIP_GAP, STRIP_MARGIN);
    const start = roomForFirst(names.indexOf(wanted)) - CHIP_GAP / 2;
    const end = roomForFirst(names.indexOf(selected.at(-1)) + 1);
    const x = clamp(end - (widths.current.strip ?? Infinity), 0, start);
    strip.current?.scrollTo({ x, animated: false });
  }
  const revealWanted = useEffectEvent(reveal);
  useEffect(() => revealWanted(), [wanted]);

  function measure(name, { nativeEvent }) {
    widths.current[name] = nativeEvent.layout.width;
    reveal();
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
      onLayout={(event) => measure('strip', event)}
      testID="filter-bar"
    >
      {chips.map(({ name, onPress, ...chip }) => (
        <Chip
          key={name}
          onLayout={(event) => measure(name, event)}
          onPress={() => {
            setLastPressed(name);
            onPress();
          }}
          testID={`filter-${name}`}
          {...chip}
        />
      ))}
    </ScrollView>
  );
}

ChipStrip.propTypes = { chips: PropTypes.arrayOf(PropTypes.object).isRequired };
