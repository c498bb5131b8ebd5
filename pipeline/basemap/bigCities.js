/**
 * The main city of each large metropolitan area, roughly the largest first. The register has no
 * populations, and its own counts would put Providence ahead of Houston.
 */
export const BIG_CITIES = `
  New York NY, Los Angeles CA, Chicago IL, Washington DC, Dallas TX, Houston TX, Philadelphia PA,
  Miami FL, Atlanta GA, Boston MA, San Francisco CA, Phoenix AZ, Detroit MI, Seattle WA,
  Minneapolis MN, Denver CO, San Diego CA, Tampa FL, Baltimore MD, St. Louis MO, Orlando FL,
  Charlotte NC, San Antonio TX, Portland OR, Sacramento CA, Pittsburgh PA, Austin TX, Las Vegas NV,
  Cincinnati OH, Kansas City MO, Columbus OH, Indianapolis IN, Cleveland OH, San Juan PR,
  San Jose CA, Nashville TN, Norfolk VA, Providence RI, Jacksonville FL, Milwaukee WI,
  Oklahoma City OK, Raleigh NC, Memphis TN, Richmond VA, Louisville KY, New Orleans LA,
  Salt Lake City UT, Hartford CT, Buffalo NY, Birmingham AL, Rochester NY, Tucson AZ, Honolulu HI,
  Tulsa OK, Fresno CA, Omaha NE, Albuquerque NM, Albany NY, El Paso TX, Charleston SC, Boise ID,
  Little Rock AR, Des Moines IA, Wichita KS, Spokane WA, Jackson MS, Portland ME, Reno NV,
  Anchorage AK`
  .split(',')
  .map((city) => city.trim());
