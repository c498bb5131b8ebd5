/** The page to cite for a place: its National Archives entry, or else its NPGallery page. */
export const recordPageUrl = ({ nominationUrl, refNumber }) =>
  nominationUrl ?? `https://npgallery.nps.gov/AssetDetail/NRIS/${refNumber}`;
