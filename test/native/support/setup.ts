// Hermes lacks these; the app must work without them.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.ListFormat;
delete Intl.DisplayNames;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `webtoontracker://${path}`,
}));

// Jest has no layout engine, and FlashList renders nothing until it has measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 120 }),
}));

// The preset's Modal never calls onShow, so a Sheet would treat its presentation as failed.
jest.requireMock('react-native/Libraries/Modal/Modal').default.prototype.componentDidMount =
  function () {
    this.props.onShow?.();
  };

// Libraries log these only under Jest.
const IGNORED_LOGS = [
  // Jest loads Swipeable's CommonJS build, whose callbacks the worklets plugin does not recognize.
  /Some of the callbacks in the gesture are worklets/,
  // The test renderer assigns no native view tags.
  /animatedRef is not initialized in useScrollOffset/,
  // React Navigation sets state from a timer after each tab change.
  /not wrapped in act.*BottomTabView/s,
  // The spring of react-native-toast-message sets state on every frame.
  /not wrapped in act.*Animated\(View\)/s,
];
for (const level of ['warn', 'error']) {
  const writeLog = console[level];
  console[level] = (...values) => {
    if (!IGNORED_LOGS.some((pattern) => pattern.test(values.join(' ')))) writeLog(...values);
  };
}
