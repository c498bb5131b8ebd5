import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';
import { useStyles } from '../../styles/MapCard_styles.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';

/** The body of the map's card: a title that leads on, and lines beneath it. */
export default function CardLink({ title, children, ...tappableProps }) {
  const styles = useStyles();
  return (
    <ScrollView>
      <Tappable style={styles.body} {...tappableProps}>
        <AppText variant="name">
          {title}
          {'\u00A0'}
          <Icon name="chevron-forward" size="small" />
        </AppText>
        {children}
      </Tappable>
    </ScrollView>
  );
}

CardLink.propTypes = { title: PropTypes.string.isRequired, children: PropTypes.node };
