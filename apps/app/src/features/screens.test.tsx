// Every route file, drawn on a phone's preset with the answers of a real server. A new route is picked up by itself; one
// with a [parameter] or a query may need a line in the server's testing/screens-shop.ts.
import '@testing-library/react-native/dont-cleanup-after-each';
import { format } from 'node:util';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { ExpoRoot, router } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { chooseServer, NotFound, signIn } from '@/data';
import { connectToRealServers } from '@/testing/network';
import { ErrorState } from '@/ui';

jest.mock('@/platform/storage', () => {
  const memory = new (require('@pos/sync/testing').MemoryStore)();
  return { openStore: async () => memory };
});

const shop = JSON.parse(process.env.SCREENS_SHOP);
const network = connectToRealServers();
const files = getMockContext('./app');
/** One preset for each of the two layouts, at half the cost of trying both on both. */
const WINDOW = Platform.select({ android: { width: 360, height: 800 }, ios: { width: 1180, height: 820 } });

const routes = files
  .keys()
  .filter((file) => !file.endsWith('_layout.tsx'))
  .map((file) => ({
    route: file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/',
    needsSession: file.includes('(shop)') || file === './businesses.tsx',
  }));
const routesThat = (needSession) => routes.filter((one) => one.needsSession === needSession).map(({ route }) => route);

/** What must have happened for a route to stay open. */
const BEFORE = {
  async '/stock/count/review'() {
    await open('/stock/count');
    const search = screen.getByLabelText('Buscar o escanear');
    await act(async () => fireEvent.changeText(search, shop.product.barcode));
    await act(async () => fireEvent(search, 'submitEditing'));
  },
  async '/till/pay'() {
    await open('/till');
    await act(async () => fireEvent.press(screen.getByRole('button', { name: new RegExp(shop.product.name) })));
  },
};

function pathOf(route) {
  if (!route.includes('[')) return route;
  const [nearest] = Object.keys(shop.parameters)
    .filter((path) => route.startsWith(`${path}/`))
    .sort((a, b) => b.length - a.length);
  if (!nearest) throw new Error(`Give ${route} a value in "parameters", in apps/server/src/testing/screens-shop.ts`);
  return route.replace(/\[\w+\]/, shop.parameters[nearest]);
}

const complaints = [];
const wordsOf = (node) => (typeof node === 'string' ? node : node.children.map(wordsOf).join(' '));
const LOOKED_FOR = new Set([ActivityIndicator, ErrorState, NotFound, 'View', 'Text']);
const drawn = () => screen.UNSAFE_root.findAll(({ type }) => LOOKED_FOR.has(type));
const withRole = (nodes, role) => nodes.filter(({ props }) => props.role === role);

/** What is drawn once no answer has been awaited twice in a row, since one may lead to another question. */
function settled() {
  let quietTurns = 0;
  const whenQuiet = () => {
    quietTurns = network.pending === 0 ? quietTurns + 1 : 0;
    const nodes = quietTurns >= 2 && drawn();
    if (!nodes || nodes.some(({ type }) => type === ActivityIndicator)) throw new Error('The screen is still loading');
    return nodes;
  };
  return waitFor(whenQuiet, { interval: 10, timeout: 30_000 });
}

async function open(path) {
  await act(async () => router.replace(path));
  return settled();
}

function expectSound(nodes) {
  const errors = nodes.filter(({ type, props }) => type === ErrorState || type === NotFound || props.role === 'alert');
  const inViews = nodes.filter(({ type }) => type === 'View').flatMap(({ children }) => children);
  expect({
    complaints: complaints.splice(0),
    refused: network.refused.splice(0),
    errors: errors.map(wordsOf),
    // A browser draws it; a phone does not.
    textOutsideText: inViews.filter((child) => typeof child === 'string'),
  }).toEqual({ complaints: [], refused: [], errors: [], textOutsideText: [] });
  expect(withRole(nodes, 'heading').length).toBeGreaterThan(0);
}

async function expectToOpen(route) {
  await BEFORE[route]?.();
  const path = pathOf(route);
  let nodes = await open(path + (shop.searches[route] ?? ''));
  expect(store.getRouteInfo().pathname).toBe(path);
  expectSound(nodes);
  for (let index = 1; index < withRole(nodes, 'tab').length; index++) {
    await act(async () => fireEvent.press(withRole(nodes, 'tab')[index]));
    nodes = await settled();
    expectSound(nodes);
  }
}

beforeAll(async () => {
  jest.spyOn(console, 'error').mockImplementation((...message) => complaints.push(format(...message)));
  Dimensions.set({ window: { ...WINDOW, scale: 2, fontScale: 1 } });
  await chooseServer(shop.url);
  render(<ExpoRoot context={files} location="/sign-in" />);
  await settled();
  network.refused.length = 0;
});
afterAll(() => screen.unmount());

describe('signed out', () => {
  test.each(routesThat(false))('%s', expectToOpen);
});

describe('as an administrator', () => {
  beforeAll(() => act(() => signIn({ email: shop.email, password: shop.password })));
  test.each(routesThat(true))('%s', expectToOpen);
});
