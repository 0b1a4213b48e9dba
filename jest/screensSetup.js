jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Only animations use JS timers; the app runs on the simulator's clock.
jest.useFakeTimers();
