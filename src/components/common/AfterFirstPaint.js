import PropTypes from 'prop-types';
import { useDeferredValue } from 'react';

/** Leaves its children out of a screen's first drawing, and then adds them without blocking a tap. */
export default function AfterFirstPaint({ children }) {
  return useDeferredValue(true, false) ? children : null;
}

AfterFirstPaint.propTypes = { children: PropTypes.node };
