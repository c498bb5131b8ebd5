import { View } from 'react-native';
import { styles } from '../../styles/Wrap_styles.js';

/** A row of buttons or chips that breaks onto more lines when the text is large. */
export default function Wrap(viewProps) {
  return <View style={styles.row} {...viewProps} />;
}
