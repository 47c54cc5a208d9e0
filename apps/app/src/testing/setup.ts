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

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));

// FlashList draws nothing until it has been measured.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

jest.mock('expo-image-manipulator', () => ({}));

// No change is announced; the app finds it at its next pull.
global.WebSocket = class {
  close() {}
};

// The preset's window is 750 dp wide, which is a tablet's.
const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: phone, screen: phone });
