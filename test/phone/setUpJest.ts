import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest raises the limit to 100, which buries each warning under React's internal frames.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 30_000 });
fc.configureGlobal({ seed: 20270108 });
