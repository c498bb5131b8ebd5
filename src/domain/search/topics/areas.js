import { entryTable } from '../phraseTable.js';

/** Parts of the country that people name, and that are no one town, county or state. */
export const AREAS = entryTable(`
  New England: new england
    states: CT, ME, MA, NH, RI, VT
  the Pacific Northwest: pacific northwest, pnw
    states: OR, WA, ID
  the Great Lakes states: great lakes
    states: IL, IN, MI, MN, OH, WI
  the Midwest: midwest
    states: IL, IN, IA, KS, MI, MN, MO, NE, ND, OH, SD, WI
  the Southwest: southwest
    states: AZ, NM, NV, UT
  the Carolinas: carolinas
    states: NC, SC
  New York City: new york city, nyc, big apple
    states: NY
    counties: New York, Kings, Queens, Bronx, Richmond
  Manhattan: manhattan
    states: NY
    counties: New York
  Brooklyn: brooklyn
    states: NY
    counties: Kings
  Queens: queens
    states: NY
    counties: Queens
  the Bronx: bronx
    states: NY
    counties: Bronx
  Staten Island: staten island
    states: NY
    counties: Richmond
  Long Island: long island
    states: NY
    counties: Nassau, Suffolk
  the Hamptons: hamptons
    states: NY
    counties: Suffolk
  the Hudson Valley: hudson valley, hudson river valley
    states: NY
    counties: Westchester, Rockland, Putnam, Orange, Dutchess, Ulster, Columbia, Greene
  the Adirondacks: adirondacks
    states: NY
    counties: Essex, Hamilton, Franklin, Warren
  the Catskills: catskills
    states: NY
    counties: Greene, Ulster, Delaware, Sullivan
  the Finger Lakes: finger lakes
    states: NY
    counties: Cayuga, Ontario, Schuyler, Seneca, Tompkins, Yates
  Cape Cod: cape cod
    states: MA
    counties: Barnstable
  Martha’s Vineyard: marthas vineyard
    states: MA
    counties: Dukes
  the Berkshires: berkshires
    states: MA
    counties: Berkshire
  the Jersey Shore: jersey shore
    states: NJ
    counties: Monmouth, Ocean, Atlantic, Cape May
  the Poconos: poconos
    states: PA
    counties: Monroe, Pike, Carbon, Wayne
  the Eastern Shore: eastern shore
    states: MD
    counties: Kent, Queen Anne’s, Talbot, Caroline, Dorchester, Wicomico, Somerset, Worcester
  the Shenandoah Valley: shenandoah valley
    states: VA
    counties: Frederick, Clarke, Warren, Shenandoah, Page, Rockingham, Augusta, Rockbridge
  the Outer Banks: outer banks, obx
    states: NC
    counties: Dare, Currituck, Hyde
  the Lowcountry: lowcountry, low country
    states: SC
    counties: Charleston, Beaufort, Colleton, Jasper, Berkeley
  the Florida Keys: florida keys, keys
    states: FL
    counties: Monroe
  the Upper Peninsula: upper peninsula
    states: MI
    counties: Alger, Baraga, Chippewa, Delta, Dickinson, Gogebic, Houghton, Iron, Keweenaw
      Luce, Mackinac, Marquette, Menominee, Ontonagon, Schoolcraft
  the Twin Cities: twin cities
    states: MN
    counties: Hennepin, Ramsey
  the Black Hills: black hills
    states: SD
    counties: Pennington, Lawrence, Custer, Meade, Fall River
  the Hill Country: hill country, texas hill country
    states: TX
    counties: Gillespie, Kerr, Kendall, Blanco, Comal, Bandera, Llano, Hays
  the Bay Area: bay area, sf bay area, san francisco bay area
    states: CA
    counties: San Francisco, Alameda, Contra Costa, Marin, San Mateo, Santa Clara, Napa
      Sonoma, Solano
  Southern California: southern california, socal
    states: CA
    counties: Los Angeles, Orange, San Diego, Riverside, San Bernardino, Ventura
      Santa Barbara, Imperial
  Wine Country: wine country, napa valley
    states: CA
    counties: Napa, Sonoma
  the Oregon Coast: oregon coast
    states: OR
    counties: Clatsop, Tillamook, Lincoln, Lane, Douglas, Coos, Curry
  the Acadia area: acadia, acadia national park, mount desert island
    states: ME
    counties: Hancock
  the Yellowstone area: yellowstone, grand teton, tetons, jackson hole
    states: WY
    counties: Park, Teton
  the Grand Canyon area: grand canyon
    states: AZ
    counties: Coconino
  the Yosemite area: yosemite
    states: CA
    counties: Mariposa, Tuolumne
  the Lake Tahoe area: tahoe, lake tahoe
    states: CA
    counties: El Dorado, Placer
  the Smokies: smokies, smoky mountains, great smoky mountains
    states: TN
    counties: Sevier, Blount
  Oahu: oahu
    states: HI
    counties: Honolulu
  Maui: maui
    states: HI
    counties: Maui
  Kauai: kauai
    states: HI
    counties: Kauai
  the Big Island: big island
    states: HI
    counties: Hawaii
`);

/** The titles of the areas that a county is part of. */
export const areasOf = (county, stateCode) =>
  AREAS.filter(({ states, counties }) => states[0] === stateCode && counties?.includes(county)).map(
    ({ title }) => title,
  );
