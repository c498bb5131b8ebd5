import { useCallback, useMemo, useState } from 'react';
import { cameraForFrame, revealing } from '../../domain/map/framing.js';
import { useViewSize } from '../common/useViewSize.js';

function useOpening() {
  const [opening, setOpening] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { x, y, width, height } = layout;
    // A covered screen measures as empty.
    if (width === 0) return;
    const isSame = (old) => old?.y === y && old.width === width && old.height === height;
    setOpening((old) => (isSame(old) ? old : { x, y, width, height }));
  }, []);
  return { opening, onLayout };
}

function resolve({ frame, camera, covered, reveal }, size, opening) {
  const aimed = frame ? cameraForFrame(frame, size, opening) : camera;
  return {
    camera: reveal ? revealing(reveal, aimed, size, opening) : aimed,
    // Names stay where they are when a card opens, and fill the room that it leaves when it closes.
    covered: reveal
      ? covered
      : { top: opening.y, bottom: size.height - opening.y - opening.height },
  };
}

/**
 * A map's camera, which is null until the map and the `opening` between its controls are measured.
 * A frame stays fitted to the opening, as a card comes or goes, until the user moves or holds the map.
 */
export function useMapCamera(firstFrame) {
  const { size, onLayout } = useViewSize();
  const { opening, onLayout: onOpeningLayout } = useOpening();
  const [aim, setAim] = useState({ frame: firstFrame });
  const shot = useMemo(
    () => (size && opening ? resolve(aim, size, opening) : { camera: null }),
    [aim, size, opening],
  );
  return {
    ...shot,
    frame: aim.frame,
    size,
    opening,
    onLayout,
    onOpeningLayout,
    moveTo: useCallback((camera) => setAim({ camera }), []),
    show: useCallback((frame) => setAim({ frame }), []),
    /** Stays still, except to keep the position `reveal` clear of a card. */
    hold: (reveal) => shot.camera && setAim({ ...shot, reveal }),
  };
}
