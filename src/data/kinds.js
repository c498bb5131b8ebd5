/** Each kind of place, with its Ionicons name. */
export const KINDS = {
  building: { label: 'Building', plural: 'Buildings', icon: 'home' },
  district: { label: 'District', plural: 'Districts', icon: 'grid' },
  structure: { label: 'Structure', plural: 'Structures', icon: 'construct' },
  site: { label: 'Site', plural: 'Sites', icon: 'trail-sign' },
  object: { label: 'Object', plural: 'Objects', icon: 'cube' },
  ship: { label: 'Ship', plural: 'Ships', icon: 'boat' },
  battlefield: { label: 'Battlefield', plural: 'Battlefields', icon: 'flag' },
};
