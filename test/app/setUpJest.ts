import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// A face match takes over a second, and the first render of a screen loads its modules.
configure({ asyncUtilTimeout: 15_000 });

// The library's own hook yields to the event loop before it unmounts, so a due timer would update
// a component outside `act`. Importing `pure` above registers this hook ahead of that one.
afterEach(cleanupAsync);

jest.mock('react-native-safe-area-context', () => {
  const libraryMock = jest.requireActual('react-native-safe-area-context/jest/mock').default;
  const { Dimensions } = jest.requireActual('react-native');
  // The library's mock has a fixed frame; the real provider measures the window.
  const getMetrics = () => ({
    ...libraryMock.initialWindowMetrics,
    frame: { x: 0, y: 0, ...Dimensions.get('window') },
  });
  return {
    ...libraryMock,
    SafeAreaProvider: (props: object) =>
      libraryMock.SafeAreaProvider({ initialMetrics: getMetrics(), ...props }),
  };
});
