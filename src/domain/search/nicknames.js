import { phraseTable } from './phraseTable.js';

/** The names of towns as the register has them, and what people call them. */
export const TOWN_NICKNAMES = phraseTable(`
  new york: nyc, new york city, ny city, big apple, manhattan
  los angeles: la, l a, dtla
  san francisco: sf, san fran, frisco, sfo
  philadelphia: philly, phila
  new orleans: nola, big easy, nawlins
  chicago: chi town, chitown, windy city, chi
  boston: beantown
  baltimore: bmore, balto, charm city
  pittsburgh: pgh, pitt, pittsburg, steel city
  cincinnati: cincy, cinci
  cleveland: cle
  detroit: motown, motor city
  indianapolis: indy
  minneapolis: mpls, twin cities
  saint paul: twin cities
  milwaukee: mke
  saint louis: stl
  kansas city: kc, kcmo, kck
  oklahoma city: okc
  salt lake city: slc
  albuquerque: abq
  atlanta: atl, hotlanta
  austin: atx
  houston: htx, h town
  san antonio: satx, san antone
  dallas: dfw, big d
  fort worth: dfw, cowtown
  denver: mile high city
  colorado springs: colo springs, cos
  phoenix: phx
  portland: pdx
  sacramento: sac, sacto
  san diego: sd
  las vegas: vegas, sin city
  jacksonville: jax
  saint petersburg: st pete, saint pete
  richmond: rva
  charlottesville: cville
  charlotte: clt
  asheville: avl
  nashville: music city
  chattanooga: chatt
  birmingham: bham
  providence: pvd
  provincetown: ptown, p town
  atlantic city: ac
`);

/** Parts of large towns, which people give in place of the town. */
export const TOWN_QUARTERS = phraseTable(`
  new york: harlem, midtown, upper west side, upper east side, lower east side, greenwich village
  new york: soho, tribeca, chelsea, wall street, times square, central park, coney island, dumbo
  los angeles: hollywood, los feliz, silver lake, echo park, venice beach, westwood, san pedro
  san francisco: mission district, nob hill, north beach, pacific heights, fishermans wharf, castro
  boston: back bay, beacon hill, north end, south end, charlestown, southie, dorchester, roxbury
  chicago: loop, hyde park, lincoln park, gold coast, wrigleyville, magnificent mile, south side
  philadelphia: center city, old city, society hill, germantown, fairmount
  washington: georgetown, capitol hill, dupont circle, national mall, anacostia, foggy bottom
  new orleans: french quarter, garden district, treme, marigny
  baltimore: inner harbor, fells point, federal hill
  atlanta: buckhead, midtown, sweet auburn
  miami: coconut grove, little havana, south beach
  seattle: capitol hill, pioneer square, ballard
  san diego: la jolla, gaslamp, balboa park, point loma
  pittsburgh: oakland, strip district, mount washington
  cincinnati: over the rhine, otr
  denver: lodo, capitol hill
  tampa: ybor, ybor city
  honolulu: waikiki, pearl harbor
`);

export const STATE_NICKNAMES = phraseTable(`
  alabama: ala, bama
  arizona: ariz
  arkansas: ark
  california: calif, cali, cal, socal, norcal
  colorado: colo
  connecticut: conn
  district of columbia: dc, d c, washington dc, washington d c
  florida: fla
  illinois: ill
  indiana: ind
  kansas: kan
  massachusetts: mass
  michigan: mich
  minnesota: minn
  mississippi: miss
  montana: mont
  nebraska: neb, nebr
  nevada: nev
  new jersey: jersey
  oklahoma: okla
  oregon: ore
  pennsylvania: penn, penna
  tennessee: tenn
  texas: tex
  virgin islands: usvi
  washington: wash, washington state
  new york: new york state, upstate new york, upstate ny
  west virginia: w va, wva
  wisconsin: wis, wisc
  wyoming: wyo
`);

export const REGION_NICKNAMES = new Map([...TOWN_NICKNAMES, ...STATE_NICKNAMES]);

/** Initials and short forms of people and bodies, and the words by which names give them. */
export const OTHER_NICKNAMES = phraseTable(`
  john kennedy: jfk
  robert kennedy: rfk
  franklin roosevelt: fdr
  theodore roosevelt: tr
  lyndon johnson: lbj
  martin luther king: mlk, dr king
  frank lloyd wright: flw
  eisenhower: ike
  abraham: abe
  theodore: teddy, ted
  benjamin: ben
  thomas: tom, thos
  william: bill, billy, will
  james: jim, jimmy, jas
  robert: bob
  charles: charlie, chas
  george: geo
  joseph: joe
  samuel: sam
  andrew: andy
  alexander: alex
  daniel: dan
  david: davy
  edward: ed
  elizabeth: betsy
  margaret: maggie, molly
  united states: us, u s, usa
  us: united states
  u s: united states
  national historic site: nhs
  national historical park: nhp
  national park: np
  air force base: afb
  high school: hs
  historic district: hd
  post office: po
  african methodist episcopal: ame
  ame: african methodist episcopal
  latter day saints: lds, mormon
  civilian conservation corps: ccc
  works progress administration: wpa
  young mens christian association: ymca
  young womens christian association: ywca
  odd fellows: ioof
  grand army republic: gar
  baltimore ohio: b and o, bo
  trans world airlines: twa
  massachusetts institute technology: mit
  university virginia: uva
  military academy: west point
`);
