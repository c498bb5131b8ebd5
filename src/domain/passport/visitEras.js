/** The eras that a visit can have, oldest first. Each runs until the next begins. */
export const ERA_STARTS = {
  'Precontact (before 1500)': -Infinity,
  'Colonial (1500–1775)': 1500,
  'Early Republic (1776–1829)': 1776,
  'Antebellum (1830–1860)': 1830,
  'Civil War and Reconstruction (1861–1877)': 1861,
  'Gilded Age (1878–1899)': 1878,
  'Progressive Era (1900–1918)': 1900,
  'Between the Wars (1919–1940)': 1919,
  'World War II and Postwar (1941–1969)': 1941,
  'Recent Past (from 1970)': 1970,
};

export const ERAS = Object.keys(ERA_STARTS);
