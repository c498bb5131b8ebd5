import { KINDS } from '../../data/kinds.js';

export const PIN_SIZE = 28;
export const CHOSEN_PIN_SIZE = 34;
export const CHOSEN_RING = 3;

/** A cluster's diameter in points. The largest is smaller than the space between markers. */
export const clusterSize = (count) => Math.min(42, 26 + 4 * String(count).length);

/** "950", "5.2k", "23k". */
export function shortCount(count) {
  if (count < 1000) return String(count);
  return `${count < 9950 ? (count / 1000).toFixed(1) : Math.round(count / 1000)}k`;
}

// Voice control needs the label to hold the count as it is shown.
export const describeCluster = ({ count }) => `Cluster of ${shortCount(count)} places`;

export const describePin = ({ name, kind, number, isLandmark, isVisited }) =>
  [
    number && `Stop ${number}`,
    name,
    KINDS[kind].label,
    isLandmark && 'Landmark',
    isVisited && 'Visited',
  ]
    .filter(Boolean)
    .join(', ');

/** Streets draws markers as images, so from ten up it shows a cluster as "10+", "20+", "50+"... */
export const CLUSTER_IMAGE_COUNTS = [
  2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10000,
];

export const clusterImageName = (count) =>
  `cluster${CLUSTER_IMAGE_COUNTS.findLast((least) => least <= count)}`;

export const pinImageName = ({ kind, isLandmark }) => (isLandmark ? `${kind}Landmark` : kind);
