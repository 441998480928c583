import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// The test renderer has no native view tags, and a bottom sheet warns when its scroll view lacks one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// expo-router's testing library forces Reanimated's mock, which hangs when a bottom sheet opens.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
