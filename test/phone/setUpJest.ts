import { configure } from '@testing-library/react-native';
import fc from 'fast-check';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest raises the limit to 100, which buries each warning under React's internal frames.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 30_000 });
fc.configureGlobal({ seed: 20270108 });

// NativeWind is off under Jest by default. With it on, class names become the styles that a phone gets.
setupAllComponents();
beforeEach(() => registerCSS(process.env.NATIVE_CSS!, { inlineRem: 16 }));
