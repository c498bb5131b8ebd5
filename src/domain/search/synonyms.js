import { phraseTable } from './phraseTable.js';

/** What a listing may say, and the words that people use for it. */
export const SYNONYMS = phraseTable(`
  house: home, mansion, residence, homestead, manor, estate
  home: house, mansion, residence, homestead, estate
  mansion: house, home, estate, manor
  estate: house, home, mansion
  residence: house, home, mansion
  homestead: house, home, farm
  birthplace: home, born
  cottage: house, home
  cabin: house, home
  farm: farmstead, homestead, farmhouse, ranch
  farmstead: farm
  light: lighthouse
  light station: lighthouse
  lighthouse: light, light station
  lightship: light ship
  station: depot, terminal
  depot: station, terminal, train station
  terminal: station, depot, train station
  railroad: train, railway, rail
  railway: train, railroad, rail
  church: chapel, cathedral, basilica, meetinghouse, meeting house
  chapel: church
  cathedral: church, basilica
  basilica: cathedral, church
  meetinghouse: church, meeting
  meeting house: church
  synagogue: temple, shul
  temple: synagogue
  cemetery: graveyard, burying ground, burial ground, grave
  burying ground: cemetery, graveyard
  burial ground: cemetery, graveyard, burying ground
  graveyard: cemetery
  tomb: grave, mausoleum
  memorial: monument
  monument: memorial
  military park: battlefield, battle, battleground
  battlefield: battle, battleground
  battleground: battlefield, battle
  penitentiary: prison, pen, jail
  prison: penitentiary, jail, pen
  jail: prison, gaol
  gaol: jail
  reformatory: prison
  capitol: capital, statehouse, state house
  statehouse: capitol, capital, state capitol
  state house: capitol, capital, state capitol
  city hall: town hall
  town hall: city hall
  customhouse: customs house
  hotel: inn, resort, lodge, motel
  inn: hotel, tavern, lodge
  lodge: hotel, inn
  tavern: inn, pub, bar
  saloon: bar
  theater: cinema, playhouse, movie theater, opera house, auditorium
  auditorium: theater
  school: schoolhouse, academy
  schoolhouse: school
  college: university
  university: college
  institute: university, college
  hospital: asylum, sanatorium, sanitarium
  asylum: hospital
  laboratory: lab, labs
  laboratories: lab, labs
  mill: gristmill, factory
  gristmill: mill
  plant: factory
  works: factory, plant, mine
  furnace: ironworks, iron works
  brewing: brewery
  mine: mining
  mining: mine
  fire station: firehouse, fire house, engine house
  engine house: firehouse, fire station
  engine company: firehouse, fire station
  firehouse: fire station, engine house
  bridge: viaduct
  viaduct: bridge
  stadium: field, ballpark, arena
  field: stadium, ballpark, airport
  carousel: merry go round, carrousel
  uss: battleship, submarine, ship, carrier, aircraft carrier, destroyer
  ss: ship, steamship, steamboat, uss
  rms: ship, ss
  pueblo: ruins, cliff dwellings
  ruins: pueblo, cliff dwellings
  fort: castillo
  district: neighborhood, quarter, downtown
  historic district: old town
`);

/** The same, where the listing's word is only sometimes what people mean. */
export const LOOSE_SYNONYMS = phraseTable(`
  house: birthplace, cottage, cabin, villa
  home: birthplace, cabin
  homestead: birthplace, cabin
  birthplace: house, cabin
  hall: mansion
  plantation: house, home, mansion
  historic site: house, home
  historical park: house, home, battlefield
  church: mission
  memorial: tomb, statue
  monument: statue
  building: tower, skyscraper
  tower: building
  apartments: building
`);
