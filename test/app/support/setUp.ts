import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native views, so every sheet reports that it found no scroll view.
const warn = console.warn;
console.warn = (message, ...rest) => {
  if (message !== "Couldn't find the scrollable node handle id!") warn(message, ...rest);
};
