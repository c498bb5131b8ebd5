import { entryTable, phraseTable } from '../phraseTable.js';

/**
 * Subjects that cut across types, written as types.js is, and with the `areas` of significance that
 * belong to them. Every other area of significance is a theme under its own name.
 */
export const THEMES = entryTable(`
  Black history: black history, black heritage, african american, african american history
      african american heritage
    named: african, colored, negro, ame, rosenwald, freedmen, freedmens, slave, civil rights
      tuskegee
    told: african american, african americans, historically black
    areas: Black heritage
  Civil rights: civil rights, civil rights movement, civil rights history
    named: civil rights, martin luther king, freedom riders
    told: civil rights, desegregation
  Underground Railroad: underground railroad
    told: underground railroad
  Native American history: native american, native american history, native american heritage
      american indian, indigenous, indigenous history, indian history
    named: indian, pueblo $, mound, mounds, petroglyph, petroglyphs, tribal
    told: native american, native americans
    areas: Native American heritage, Prehistoric archeology, Historic archeology (aboriginal)
  Hispanic history: hispanic, hispanic history, hispanic heritage, latino, latino history
      mexican american
    named: hispanic, mexican, rancho, hacienda
    told: hispanic, mexican american
    areas: Hispanic heritage
  Asian American history: asian american, asian american history, asian heritage, asian history
    named: chinese, japanese, chinatown, buddhist, relocation center
    told: japanese american, japanese americans, chinese american
    areas: Asian heritage
  Japanese American confinement: internment, internment camp, japanese internment
      japanese internment camp
    named: relocation center, internment
    told: internment
  Jewish history: jewish, jewish history, jewish heritage
    named: jewish, hebrew, synagogue, bnai, temple beth
    told: jewish
  Women’s history: womens history, women history, women, suffrage, womens rights, womens suffrage
    named: women, womens, womans, ywca, suffrage
    told: suffrage, suffragist, first woman, womens rights
  LGBTQ history: lgbt, lgbtq, lgbt history, lgbtq history, gay history
    named: gay rights
    told: lgbt, lgbtq, gay rights, lesbian
  Labor history: labor history, labor movement
    named: labor temple, union hall, labor
    told: labor movement, labor leader, labor union
  Revolutionary War: revolutionary war, american revolution, revolution
    named: revolutionary, encampment
    told: revolutionary war, american revolution, continental army
  War of 1812: war of 1812
    told: war of 1812
  Civil War: civil war, civil war history
    named: civil war, confederate, union monument
    told: civil war, confederate
  World War II: world war ii, world war 2, world war two, wwii, ww2
    named: world war ii, wwii
    told: world war ii, second world war
  Cold War: cold war, missile, missile silo
    named: missile, nike, titan
    told: cold war
  Presidents: president, presidential, presidential history
    named: president, presidential
    told: president of united states, us president, united states president
  Writers: literature, literary, writer, author, poet, literary history
    told: novelist, poet
    areas: Literature
  Music: music, music history, jazz, blues
    named: music, recording, ballroom
    told: jazz, blues, composer, musician
  Aviation and space: aviation, aviation history, space, nasa, space history
    named: airport, airfield, hangar, aviation, flying, air force, wind tunnel, launch, rocket
      space, flight
    told: aviation, nasa
  Maritime history: maritime, maritime history, nautical
    named: maritime, shipyard, lighthouse, light station, wharf
    areas: Maritime history
    kind: ship
  Route 66: route 66, us 66, highway 66
    named: route 66, us 66, highway 66, 66 service, 66 motel
    told: route 66
  Gold rush: gold rush, gold mining
    named: gold rush, gold mine, gold dredge, gold mining
    told: gold rush
  New Deal: new deal, wpa, ccc, civilian conservation corps
    named: wpa, ccc, civilian conservation
    told: new deal, works progress, civilian conservation
  Shakers: shaker, shaker village, shaker community
    named: shaker, shakers, shakertown
  Quakers: quaker, quaker meeting house, quaker meetinghouse, friends meeting house
    named: quaker, friends meeting, friends meetinghouse
  Latter-day Saints: mormon, mormon history, lds
    named: mormon, lds, latter day, stake tabernacle, tithing
    told: mormon, latter day
  Pony Express: pony express, pony express station
    named: pony express
    told: pony express
  Archaeology: archeology, archeological, prehistoric, ruins
    named: archeological, ruin, ruins, mound, mounds
    areas: Archeology, Prehistoric archeology, Historic archeology (aboriginal)
      Historic archeology (non-aboriginal)
  National Historic Landmarks: national historic landmark, national landmark, nhl
    named: national historic landmark
    kind: landmark
`);

/** Words that the names of some styles have, and what people ask for those styles by. */
export const STYLE_WORDS = phraseTable(`
  gothic: gothic, neo gothic, neogothic
  victorian: victorian
  queen anne: victorian
  italianate: victorian
  second empire: victorian
  stick: victorian
  eastlake: victorian
  greek revival: antebellum
  antebellum: antebellum
  tudor: tudor
  romanesque: romanesque
  richardsonian: richardsonian
  craftsman: craftsman, arts and crafts
  prairie: prairie style, prairie
  art deco: deco
  moderne: moderne, art moderne, streamline
  neoclassical: classical revival, neo classical, classical
  mission revival: mission style, spanish mission style
  spanish colonial: spanish revival, spanish style
  modern: modernist, modernism, mid century, midcentury, mid century modern, midcentury modern
  international: modernist, modernism, mid century, midcentury, mid century modern, midcentury modern
  brutalist: brutalism
  beaux arts: beaux art
`);
