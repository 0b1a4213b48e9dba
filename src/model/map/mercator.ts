import {wrapLongitude, type LatLon} from '@/model/position/distance';

/**
 * A position in ellipsoidal Mercator (EPSG:3395), the projection of Yandex's
 * tiles. The world is one unit wide; x runs east and y south, as on a screen.
 */
export type Place = {x: number; y: number};

export const EQUATOR_M = 2 * Math.PI * 6_378_137;

const ECCENTRICITY = 0.0818191908426215;
const RADIANS = Math.PI / 180;
/** Cuts the world at 30° W, which unlike 180° crosses no farmland. */
const MIDDLE_LON = 150;

const ellipsoidTerm = (sinLat: number) =>
  ECCENTRICITY * Math.atanh(ECCENTRICITY * sinLat);

export const project = (lat: number, lon: number): Place => {
  // The poles are infinitely far away.
  const sinLat = Math.sin(Math.max(-89, Math.min(89, lat)) * RADIANS);
  return {
    x: wrapLongitude(lon - MIDDLE_LON) / 360,
    y: (ellipsoidTerm(sinLat) - Math.atanh(sinLat)) / (2 * Math.PI),
  };
};

export const unproject = ({x, y}: Place): LatLon => {
  let sinLat = 0;
  // Each round gains two digits.
  for (let round = 0; round < 7; round++) {
    sinLat = Math.tanh(ellipsoidTerm(sinLat) - 2 * Math.PI * y);
  }
  return {
    lat: Math.asin(sinLat) / RADIANS,
    lon: wrapLongitude(360 * x + MIDDLE_LON),
  };
};

export const metresPerUnit = (lat: number) =>
  (EQUATOR_M * Math.cos(lat * RADIANS)) /
  Math.sqrt(1 - (ECCENTRICITY * Math.sin(lat * RADIANS)) ** 2);
