jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  return { getItemSync: (key) => values.get(key) ?? null, setItemSync: (key, value) => values.set(key, value) };
});

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
