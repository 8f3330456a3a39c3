jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The navigation mock still calls `connect`, which remx 4 warns about.
jest.mock('remx', () => {
  const remx = jest.requireActual('remx');
  return {...remx, connect: () => remx.observer};
});
require('react-native-reanimated').setUpTests();
require('react-native-navigation/Mock').mockNativeComponents();

// Under Jest, the swipeable row's own worklets are not compiled as on a phone.
const reportError = console.error;
console.error = (...words) =>
  String(words[0]).includes('callbacks in the gesture are worklets') ||
  reportError(...words);
