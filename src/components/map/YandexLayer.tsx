import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {PixelRatio, StyleSheet} from 'react-native';
import {Yamap, YamapInstance, type YamapRef} from 'react-native-yamap-plus';

import {panned, type Camera} from '@/model/map/camera';
import {unproject} from '@/model/map/mercator';

export type YandexLayerProps = {
  apiKey: string;
  camera: Camera;
  /** Hides the layer for as long as it is not known to line up. MapKit reports no failures. */
  cover: ReactNode;
};

const MAPKIT_MAX_ZOOM = 21;
const TRIAL_ZOOM = 15;
const TRIAL_DP = 100;
/** The one corner with no control over it. */
const LOGO = {horizontal: 'left', vertical: 'top'} as const;

/** Finds what to add to our zoom to get MapKit's, which depends on the screen. */
const measureZoomShift = (
  map: YamapRef,
  camera: Camera,
  onMeasured: (shift: number) => void,
) => {
  const trial = {...camera, zoom: TRIAL_ZOOM};
  const ends = [trial, panned(trial, {dx: -TRIAL_DP, dy: 0})];
  map.setCenter(unproject(trial), TRIAL_ZOOM, 0, 0, 0);
  map.getScreenPoints(ends.map(unproject), ({screenPoints: [west, east]}) => {
    if (!west || !east || east.x <= west.x) return;
    onMeasured(Math.log2((TRIAL_DP * PixelRatio.get()) / (east.x - west.x)));
  });
};

export const YandexLayer = ({apiKey, camera, cover}: YandexLayerProps) => {
  const map = useRef<YamapRef>(null);
  const {showBoundary} = useErrorBoundary();
  const [started, setStarted] = useState(false);
  const [loaded, setLoaded] = useState(false);
  const [shift, setShift] = useState<number>();

  // Mounting the view before the key is set is a native crash.
  useEffect(() => {
    YamapInstance.init(apiKey).then(() => setStarted(true), showBoundary);
  }, [apiKey, showBoundary]);

  const measure = useEffectEvent(() =>
    measureZoomShift(map.current!, camera, setShift),
  );
  useEffect(() => {
    if (loaded) measure();
  }, [loaded]);

  useEffect(() => {
    const zoom = camera.zoom + (shift ?? 0);
    map.current?.setCenter(unproject(camera), zoom, 0, 0, 0);
  }, [camera, shift, started]);

  const linesUp =
    shift !== undefined && camera.zoom + shift < MAPKIT_MAX_ZOOM + 0.01;
  return (
    <>
      {started && (
        <Yamap
          ref={map}
          interactiveDisabled
          logoPosition={LOGO}
          onMapLoaded={() => setLoaded(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!linesUp && cover}
    </>
  );
};
