/** Each kind of road's width in points, as [zoom, width] stops. */
const STOPS = {
  interstate: [
    [3.6, 0.4],
    [6, 1.2],
    [9, 2.4],
    [13, 4.5],
    [16, 11],
    [19, 34],
  ],
  national: [
    [5, 0.7],
    [8, 1.3],
    [10, 2.2],
    [13, 3.8],
    [16, 10],
    [19, 32],
  ],
  state: [
    [8.5, 0.7],
    [10, 1.5],
    [13, 3.2],
    [16, 9],
    [19, 30],
  ],
  local: [
    [10.5, 0.7],
    [13, 2.2],
    [16, 8],
    [19, 28],
  ],
  street: [
    [13.5, 1.5],
    [15, 4],
    [16, 8],
    [19, 28],
  ],
  lane: [
    [14.5, 1.2],
    [16, 3.5],
    [19, 14],
  ],
  path: [
    [14.5, 0.8],
    [19, 2.5],
  ],
};

export function roadWidth(kind, zoom) {
  const stops = STOPS[kind];
  const next = stops.findIndex(([at]) => at > zoom);
  if (next <= 0) return stops.at(next)[1];
  const [[fromZoom, from], [toZoom, to]] = [stops[next - 1], stops[next]];
  return from * (to / from) ** ((zoom - fromZoom) / (toZoom - fromZoom));
}
