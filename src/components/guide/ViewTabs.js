import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { GUIDE_VIEWS } from '../../domain/guide/guideViews.js';
import { TAB_LEAD_IN, useStyles } from '../../styles/ViewTabs_styles.js';
import AppText from '../common/AppText.js';
import Tappable from '../common/Tappable.js';
import { viewShape } from './guideShapes.js';

export default function ViewTabs({ view, onChoose }) {
  const styles = useStyles();
  const scroller = useRef(null);
  const [lefts, setLefts] = useState({});
  const left = lefts[view] ?? 0;

  useEffect(() => {
    scroller.current.scrollTo({ x: Math.max(0, left - TAB_LEAD_IN) });
  }, [left]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        role="tablist"
        style={styles.scroller}
        contentContainerStyle={styles.tabs}
      >
        {Object.entries(GUIDE_VIEWS).map(([id, { tab, title }]) => (
          <Tappable
            key={id}
            role="tab"
            aria-label={title}
            aria-selected={id === view}
            onPress={() => onChoose(id)}
            onLayout={({ nativeEvent: { layout } }) =>
              setLefts((known) => ({ ...known, [id]: layout.x }))
            }
            style={[styles.tab, id === view && styles.selected]}
            testID={`guide-tab-${id}`}
          >
            <AppText variant="label" color={id === view ? 'accent' : 'muted'}>
              {tab}
            </AppText>
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

ViewTabs.propTypes = { view: viewShape.isRequired, onChoose: PropTypes.func.isRequired };
