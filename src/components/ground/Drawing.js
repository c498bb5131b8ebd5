import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';

/** One SVG node for a whole layer of the ground, or none if the view has nothing of it. */
export default function Drawing({ of: drawing, fill = 'none', width, dashes, ...look }) {
  if (!drawing) return null;
  const { path, scale } = drawing;
  return (
    <Path
      d={path}
      transform={`scale(${scale})`}
      fill={fill}
      strokeWidth={width && width / scale}
      strokeDasharray={dashes?.map((points) => points / scale)}
      strokeLinejoin="round"
      strokeLinecap="round"
      {...look}
    />
  );
}

Drawing.propTypes = {
  of: PropTypes.shape({ path: PropTypes.string.isRequired, scale: PropTypes.number.isRequired }),
  fill: PropTypes.string,
  width: PropTypes.number,
  dashes: PropTypes.arrayOf(PropTypes.number),
};
