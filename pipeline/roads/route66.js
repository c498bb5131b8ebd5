// US 66 lost its number in 1985, so no file of today's highways has it. It is traced along them
// through the towns that it served, from Santa Monica to Chicago.
const TOWNS = `
  Santa Monica 34.02 -118.49, Hollywood 34.09 -118.33, Los Angeles 34.06 -118.24
  Pasadena 34.15 -118.14, Azusa 34.13 -117.91, Rancho Cucamonga 34.11 -117.59
  San Bernardino 34.11 -117.30, Victorville 34.54 -117.29, Helendale 34.74 -117.32
  Barstow 34.90 -117.02, Ludlow 34.72 -116.16, Needles 34.85 -114.61, Topock 34.72 -114.49
  Kingman 35.19 -114.05, Peach Springs 35.53 -113.43, Seligman 35.33 -112.88
  Williams 35.25 -112.19, Flagstaff 35.20 -111.65, Winslow 35.02 -110.70, Holbrook 34.90 -110.16
  Gallup 35.53 -108.74, Grants 35.15 -107.85, Albuquerque 35.08 -106.65, Moriarty 35.00 -106.05
  Santa Rosa 34.94 -104.68, Tucumcari 35.17 -103.72, Vega 35.24 -102.43, Amarillo 35.22 -101.83
  Shamrock 35.23 -100.25, Sayre 35.29 -99.64, Elk City 35.41 -99.40, Clinton 35.52 -98.97
  El Reno 35.53 -97.95, Oklahoma City 35.49 -97.52, Edmond 35.65 -97.47, Arcadia 35.66 -97.33
  Chandler 35.70 -96.88, Stroud 35.75 -96.66, Bristow 35.83 -96.39, Sapulpa 36.00 -96.11
  Tulsa 36.15 -95.98, Claremore 36.31 -95.62, Chelsea 36.54 -95.43, Vinita 36.64 -95.15
  Afton 36.69 -94.96, Miami 36.87 -94.88, Baxter Springs 37.02 -94.74, Galena 37.08 -94.64
  Joplin 37.08 -94.51, Carthage 37.18 -94.31, Halltown 37.19 -93.63, Springfield 37.21 -93.29
  Lebanon 37.68 -92.66, Rolla 37.95 -91.77, Cuba 38.06 -91.40, Pacific 38.48 -90.74
  St. Louis 38.63 -90.19, Edwardsville 38.81 -89.95, Litchfield 39.18 -89.66
  Springfield 39.80 -89.64, Lincoln 40.15 -89.37, Bloomington 40.48 -88.99, Pontiac 40.88 -88.63
  Dwight 41.09 -88.43, Wilmington 41.31 -88.15, Joliet 41.53 -88.08, Cicero 41.84 -87.75
  Chicago 41.88 -87.63`;

export const ROUTE_66_TOWNS = [...TOWNS.matchAll(/([\d.]+) (-[\d.]+)/g)].map(([, lat, lon]) => ({
  x: Number(lon),
  y: Number(lat),
}));
