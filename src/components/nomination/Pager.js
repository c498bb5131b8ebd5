import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../styles/Pager_styles.js';
import Button from '../common/Button.js';
import IconButton from '../common/IconButton.js';
import GoToSheet from './GoToSheet.js';

/** The bar that turns pages, with its children above it. `unit` is "Page" or "Part". */
export default function Pager({ unit, page, pageCount, sections, onGo, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {children && <View style={styles.above}>{children}</View>}
      <View style={styles.controls}>
        <IconButton
          icon="arrow-back"
          label={`Previous ${unit.toLowerCase()}`}
          repeats
          disabled={page === 1}
          onPress={() => onGo({ page: page - 1 })}
          testID="previous-page"
        />
        <Button
          label={`${unit} ${page} of ${pageCount}`}
          icon="list"
          variant="plain"
          aria-live="polite"
          onPress={() => setIsChoosing(true)}
          style={styles.position}
          testID="page-position"
        />
        <IconButton
          icon="arrow-forward"
          label={`Next ${unit.toLowerCase()}`}
          repeats
          disabled={page === pageCount}
          onPress={() => onGo({ page: page + 1 })}
          testID="next-page"
        />
      </View>
      {isChoosing && (
        <GoToSheet
          unit={unit}
          pageCount={pageCount}
          sections={sections}
          onGo={(place) => {
            setIsChoosing(false);
            onGo(place);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

Pager.propTypes = {
  unit: PropTypes.string.isRequired,
  page: PropTypes.number.isRequired,
  pageCount: PropTypes.number.isRequired,
  sections: PropTypes.object.isRequired,
  onGo: PropTypes.func.isRequired,
  children: PropTypes.node,
};
