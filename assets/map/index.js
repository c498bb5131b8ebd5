// Written by scripts/drawMapMarkers.js.
import cluster2 from './cluster2.png';
import cluster3 from './cluster3.png';
import cluster4 from './cluster4.png';
import cluster5 from './cluster5.png';
import cluster6 from './cluster6.png';
import cluster7 from './cluster7.png';
import cluster8 from './cluster8.png';
import cluster9 from './cluster9.png';
import cluster10 from './cluster10.png';
import cluster20 from './cluster20.png';
import cluster50 from './cluster50.png';
import cluster100 from './cluster100.png';
import cluster200 from './cluster200.png';
import cluster500 from './cluster500.png';
import cluster1000 from './cluster1000.png';
import cluster2000 from './cluster2000.png';
import cluster5000 from './cluster5000.png';
import cluster10000 from './cluster10000.png';
import building from './building.png';
import buildingLandmark from './buildingLandmark.png';
import district from './district.png';
import districtLandmark from './districtLandmark.png';
import structure from './structure.png';
import structureLandmark from './structureLandmark.png';
import site from './site.png';
import siteLandmark from './siteLandmark.png';
import object from './object.png';
import objectLandmark from './objectLandmark.png';
import ship from './ship.png';
import shipLandmark from './shipLandmark.png';
import battlefield from './battlefield.png';
import battlefieldLandmark from './battlefieldLandmark.png';
import tick from './tick.png';
import chosen from './chosen.png';
import user from './user.png';

export const MARKER_IMAGES = {
  cluster2,
  cluster3,
  cluster4,
  cluster5,
  cluster6,
  cluster7,
  cluster8,
  cluster9,
  cluster10,
  cluster20,
  cluster50,
  cluster100,
  cluster200,
  cluster500,
  cluster1000,
  cluster2000,
  cluster5000,
  cluster10000,
  building,
  buildingLandmark,
  district,
  districtLandmark,
  structure,
  structureLandmark,
  site,
  siteLandmark,
  object,
  objectLandmark,
  ship,
  shipLandmark,
  battlefield,
  battlefieldLandmark,
  tick,
  chosen,
  user,
};
