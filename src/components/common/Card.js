import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/Card_styles.js';
import AppText from './AppText.js';

export default function Card({ title, style, children, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title && (
        <AppText variant="overline" color="accent" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

Card.propTypes = { title: PropTypes.string, style: PropTypes.any, children: PropTypes.node };
