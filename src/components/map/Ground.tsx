import {ErrorBoundary} from 'react-error-boundary';

import {Grid} from '@/components/map/Grid';
import type * as Yandex from '@/components/map/YandexLayer';
import {requireLate} from '@/components/requireLate';
import {MAPKIT_KEY} from '@/config';
import type {Camera, Size} from '@/model/map/camera';

const LateYandex = (props: Yandex.YandexLayerProps) => {
  const {YandexLayer} = requireLate<typeof Yandex>(() =>
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the import throws where MapKit is not linked
    require('@/components/map/YandexLayer'),
  );
  return <YandexLayer {...props} />;
};

/** What lies under the points: Yandex's map where it works, and otherwise the grid. */
export const Ground = ({camera, size}: {camera: Camera; size: Size}) => {
  const grid = <Grid camera={camera} size={size} />;
  if (!MAPKIT_KEY) return grid;
  return (
    <ErrorBoundary fallback={grid}>
      <LateYandex apiKey={MAPKIT_KEY} camera={camera} cover={grid} />
    </ErrorBoundary>
  );
};
