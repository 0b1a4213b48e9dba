import {useMemo, useState} from 'react';

import {Course} from '@/model/map/Course';
import {useAppSelector} from '@/store/hooks';

/** Undefined without a fresh fix. */
export const useVehicle = (wanted: boolean) => {
  const [course] = useState(() => new Course());
  const fix = useAppSelector(({live}) =>
    wanted ? live.position.fix : undefined,
  );
  return useMemo(() => fix && course.vehicleAt(fix), [course, fix]);
};
