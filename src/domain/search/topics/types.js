import { entryTable } from '../phraseTable.js';

/**
 * Types of thing that go by several names, with the singular phrases that ask for each. A place is
 * one if its name has a `named` phrase (else an asked one; "$" is the end of a name), its summary a
 * `told` phrase, or it is of the `kind` or `styles`. Any other word that ends many names is a
 * type too.
 */
export const TYPES = entryTable(`
  Lighthouses: lighthouse, light house, light station
    named: lighthouse, lighthouses, light house, light station, light $, lights $, range light
      range lights, headlight, light tower, faro
  Railroad stations: depot, train depot, train station, railroad station, railroad depot
      railway station, rail station, railway depot
    named: depot, railroad station, railway station, passenger station, union station
      train station, union terminal, railroad terminal, freight station, pacific station
      central station, central terminal
  Railroads: railroad, railway, train, railroad history
    named: railroad, railway, locomotive, roundhouse, depot
  Covered bridges: covered bridge
    told: covered bridge
    styles: Covered bridge
  Bridges: bridge
    named: bridge, bridges, viaduct, puente
  Libraries: library, public library
    named: library, athenaeum
  Carnegie libraries: carnegie library
    named: carnegie library, carnegie public library, carnegie free library, carnegie city library
      carnegie branch, carnegie memorial library, library carnegie
    told: carnegie library, carnegie libraries
  Courthouses: courthouse, court house, county courthouse
  Churches: church
    named: church, chapel, cathedral, basilica, meetinghouse, meeting house, iglesia
  Synagogues: synagogue, jewish temple
    named: synagogue, temple beth, temple israel, temple emanuel, temple emanu, bnai
      congregation beth, shul
  Missions: mission, spanish mission
  Cemeteries: cemetery, graveyard, burial ground, burying ground
  Theaters: theater, movie theater, movie palace, cinema
    named: theater, theaters, opera house, playhouse, cinema
  Drive-in theaters: drive in, drive in theater
  Opera houses: opera house
  Schools: school
    named: school, schoolhouse, academy
  Schoolhouses: schoolhouse, school house, one room schoolhouse, one room school
    named: schoolhouse, school house, district school, district no, school no, rural school
    told: one room school, one room schoolhouse
  Colleges: college, university, campus
  Hotels: hotel, grand hotel
    named: hotel
  Inns and taverns: inn, tavern, pub, bar, saloon
    named: inn, tavern, saloon
  Motels: motel, motor court, tourist court, auto court
  Gas stations: gas station, service station, filling station, gasoline station
  Fire stations: fire station, firehouse, fire house, engine house, fire hall
    named: fire station, firehouse, fire house, engine house, fire hall, engine company, engine co
      hose company, hose house, fire department
  Fire lookouts: fire lookout, lookout, fire tower, lookout tower
    named: lookout $, lookout complex, lookout tree, lookout tower, lookout cabin, lookout house
      lookout station, fire lookout, fire tower, fire observation
  Post offices: post office
  City and town halls: city hall, town hall
  Capitols: capitol, state capitol, capitol building, statehouse
    named: capitol, statehouse, state house
  Jails and prisons: jail, prison, penitentiary
    named: jail, prison, penitentiary, gaol, reformatory
  Hospitals: hospital, asylum
    named: hospital, asylum, sanatorium, sanitarium, infirmary
  Forts: fort, fortress
    named: fort, castillo, presidio
  Battlefields: battlefield, battleground, battle site, battle
    named: battlefield, battleground, battle site, military park
    kind: battlefield
  Ships: ship, boat, vessel
    named: uss
    kind: ship
  Shipwrecks: shipwreck, wreck, ship wreck
  Lightships: lightship
  Submarines: submarine
    told: submarine
  Battleships: battleship
    told: battleship
  Life-saving stations: life saving station, lifesaving station, coast guard station
  Mills: mill
    named: mill, mills $, gristmill, sawmill
  Gristmills: gristmill, grist mill, flour mill, water mill, watermill
    named: gristmill, grist mill, flour mill, flouring mill, roller mill
    told: grist mill, gristmill
  Windmills: windmill
  Iron furnaces: furnace, iron furnace, ironworks, iron works
  Mines: mine, mining, mining history
    named: mine, mines, mining
  Factories: factory
    named: factory, manufacturing
  Breweries: brewery
    named: brewery, brewing
  Wineries: winery, vineyard
  Grain elevators: grain elevator
    named: elevator
  Water towers: water tower, standpipe
  Round barns: round barn
    named: round barn, octagonal barn, octagon barn, polygonal barn
    told: round barn
    styles: Round barn
  Barns: barn
    named: barn, barns
  Farms: farm
    named: farm, farmstead, farmhouse
  Plantations: plantation, plantation home, plantation house
  Houses: house, home, residence
    named: house, home, residence, mansion, cottage, homestead, estate, farmhouse
  Mansions: mansion
    named: mansion, estate $, castle $
    told: mansion
  Octagon houses: octagon house, octagonal house
    named: octagon, octagonal house
    told: octagon house
    styles: Octagon
  Log cabins: log cabin, cabin, log house
    styles: Log cabin
  Castles: castle
  Skyscrapers: skyscraper
    told: skyscraper
    styles: Skyscraper
  Carousels: carousel, carrousel, merry go round
  Roller coasters: roller coaster
    told: roller coaster
  Diners: diner
    named: diner, lunch car
  Stadiums: stadium, ballpark, baseball stadium
    named: stadium, ballpark, ball park, baseball
    told: ballpark, baseball park
  Gardens: garden, botanical garden
    named: garden $, gardens, arboretum, botanical, botanic
  Mounds: mound, indian mound, burial mound, earthwork
    named: mound, mounds, earthworks
  Rock art: petroglyph, rock art, pictograph
    named: petroglyph, petroglyphs, pictograph, pictographs, rock art
  Pueblos and cliff dwellings: pueblo, cliff dwelling
    named: pueblo $, pueblo of, cliff dwelling, cliff dwellings, ruin
  Ghost towns: ghost town, mining town
    named: ghost town, townsite, town site, mining district, mining camp
    told: ghost town
  Canals: canal
  Airfields: airport, airfield, hangar
  Masonic halls: masonic temple, masonic lodge, masonic hall
    named: masonic, scottish rite
  Historic districts: district, historic district, neighborhood
    kind: district
`);
