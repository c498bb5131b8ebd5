import PropTypes from 'prop-types';
import { useWindowDimensions } from 'react-native';
import Chip from './Chip.js';

const ROOM_FOR_LABEL = 390;

/** A Chip that shares its line. On a narrow screen it shows `shortLabel`, or else only its icon. */
export default function ToolChip({ label, shortLabel, ...chipProps }) {
  const { width, fontScale } = useWindowDimensions();
  const shown = width / fontScale < ROOM_FOR_LABEL ? shortLabel : label;
  return <Chip aria-label={label} label={shown} {...chipProps} />;
}

ToolChip.propTypes = { label: PropTypes.string.isRequired, shortLabel: PropTypes.string };
