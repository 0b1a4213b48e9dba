import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {boxAt, isNear, union, type Box} from '@/model/map/box';
import {EQUATOR_M, project, type Place} from '@/model/map/mercator';
import {windowBox, type TileWindow} from '@/model/map/tiles';
import type {Sample} from '@/model/sample/sampleTypes';

export type SampleMark = Place & Pick<Sample, 'id' | 'sampleId'>;

const SAME_FARM = 5000 / EQUATOR_M;
const MARKS_ACROSS_TILE = 10;

export const markOf = ({id, sampleId, lat, lon}: Sample): SampleMark => ({
  id,
  sampleId,
  ...project(lat, lon),
});

/** Of marks that would cover one another, only the newest. */
export const marksIn = (marks: SampleMark[], inView: TileWindow) => {
  const ground = windowBox(inView);
  const cell = 1 / (MARKS_ACROSS_TILE * 2 ** inView.level);
  return uniqBy(
    marks.filter(mark => isNear(ground, mark, cell)).reverse(),
    ({x, y}) => `${Math.floor(x / cell)}/${Math.floor(y / cell)}`,
  );
};

/** Widens the points' box to the samples around it, or around the middle one in a job with no points. */
export const withSamples = (points: Box | undefined, marks: SampleMark[]) => {
  if (marks.length === 0) return points;
  const heart = points ?? boxAt(sortBy(marks, 'x')[marks.length >> 1]!);
  return marks
    .filter(mark => isNear(heart, mark, SAME_FARM))
    .map(boxAt)
    .reduce(union, heart);
};
