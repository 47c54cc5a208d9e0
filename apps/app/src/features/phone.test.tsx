// The whole app on a phone's preset, against a stand-in server and an in-memory store. The tests are one
// phone's day: each starts the app again on what the last one stored.
import { systemClock } from '@pos/sync';
import { ANA, aProduct, BUSINESS, FakeServer } from '@pos/sync/testing';
import { Camera, CameraView } from 'expo-camera';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { AppState, BackHandler, DeviceEventEmitter, Linking, Modal, Platform } from 'react-native';
import { connection } from '@/platform/connection';
import { AppProviders } from '@/ui';
import { EmailSheet } from './handover';

jest.mock('@/platform/storage', () => {
  const store = new (require('@pos/sync/testing').MemoryStore)();
  return { openStore: async () => store };
});
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() }, CameraView: () => null }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    write(bytes) {
      global.written = Buffer.from(bytes).toString('latin1');
    }
  },
}));

const PAINT = aProduct({ name: 'Pintura', price: '1000.00', barcode: '012345678905' });
const PATIENCE = { timeout: 60_000 };
const server = new FakeServer(systemClock);
const requests = [];
let isConnected = true;
let held = Promise.resolve();

function holdAnswers() {
  let release: () => void;
  held = new Promise((resolve) => {
    release = resolve;
  });
  return release;
}

const stateListeners = new Set();
AppState.addEventListener = (_event, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};
const becomes = (state) =>
  act(async () => {
    for (const listener of stateListeners) listener(state);
    await jest.advanceTimersByTimeAsync(0);
  });

/** As Android does it: the topmost dialog gets the key, or else the app. */
const pressBack = () =>
  act(async () => {
    const dialog = screen.UNSAFE_queryAllByType(Modal).at(-1);
    if (dialog) dialog.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });

global.fetch = async (url, { body, headers }) => {
  if (!isConnected) throw new TypeError('Network request failed');
  requests.push({ url, headers });
  await held;
  if (url.startsWith('https://router.')) return new Response('<html></html>');
  if (url.endsWith('/api/setup')) return Response.json({ pending: false });
  if (url.endsWith('/api/auth/password')) return Response.json({ token: 'the-token' });
  if (!headers.authorization)
    return new Response('{"code":"unauthenticated","detail":""}', {
      status: 401,
      headers: { 'content-type': 'application/problem+json' },
    });
  const businesses = [{ id: BUSINESS.id, name: BUSINESS.legalName, role: 'admin', hasPin: true }];
  if (url.endsWith('/api/session')) return Response.json({ user: { ...ANA, email: 'ana@shop.test' }, businesses });
  return server.respond(url, body);
};

async function press(name) {
  const target = await screen.findByRole('button', { name }, PATIENCE);
  await act(async () => fireEvent.press(target));
}
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
const shown = (text) => screen.findAllByText(text, {}, PATIENCE);
async function scanQr(data) {
  await press('Escanear el código QR');
  const { barcodeScannerSettings, onBarcodeScanned } = screen.UNSAFE_getByType(CameraView).props;
  expect(barcodeScannerSettings.barcodeTypes).toEqual(['qr']);
  await act(async () => onBarcodeScanned({ data }));
}

test('a phone scans its server, signs in, is denied the camera, sells offline with the tip, and shares the PDF', async () => {
  server.role = 'admin';
  server.save('business', { ...BUSINESS, pricesIncludeTax: false, legalTip: true });
  server.save('products', PAINT);
  renderRouter('./app');

  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await scanQr('http://tienda.example.com');
  await shown(/debe empezar con https/);
  await scanQr('https://tienda.example.com');
  expect(screen.getByLabelText('Dirección del servidor')).toHaveDisplayValue('https://tienda.example.com');
  expect(requests.filter(({ url }) => url.includes('tienda'))).toEqual([]);
  await press('Conectar');
  await type('Correo', 'ana@shop.test');
  await type('Contraseña', 'a-long-password');
  await press('Entrar');
  await press(/Punto de venta/);
  expect(requests.at(-1)).toMatchObject({
    url: expect.stringMatching(/^https:\/\/tienda\.example\.com\/api\//),
    headers: { authorization: 'Bearer the-token' },
  });
  await type('Fondo de caja', '1,000');
  await type('PIN', '1234');
  await press('Abrir turno');

  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await press('Escanear');
  await press('Abrir ajustes');
  expect(openSettings).toHaveBeenCalled();
  await type('Código', '0012345678905');
  await press('Agregar');
  await shown('Agregado: Pintura');
  await press('Cerrar');

  isConnected = false;
  await shown('RD$1,280.00');
  await press('Cobrar');
  await press('Confirmar');
  expect(screen.queryByText('Venta completada')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await press('Confirmar');
  await shown('Recibo no fiscal');
  await shown('Sin conexión · 1 venta sin enviar');
  await press('WhatsApp');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(global.written).toMatch(/^%PDF/);

  isConnected = true;
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  const [sale] = [...server.documents.values()];
  expect([server.documents.size, sale.total]).toEqual([1, '1280.00']);
});

test('back from the background, it pulls at once; started again after being killed there, it has its cart', async () => {
  renderRouter('./app', { initialUrl: '/till' });
  await press(/Pintura/);
  server.save('products', { ...PAINT, price: '2000.00' });
  await becomes('background');
  expect(screen.queryByText('RD$2,560.00')).toBeNull();
  await becomes('active');
  expect(screen.getByText('RD$2,560.00')).toBeTruthy();

  screen.unmount();
  renderRouter('./app', { initialUrl: '/till' });
  await shown('RD$2,560.00');
});

test("the phone's own way back waits for a sale being charged, and leads from its receipt to the till", async () => {
  server.save('business', BUSINESS);
  renderRouter('./app');
  await press(/Punto de venta/);
  await press('Cobrar');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const answer = holdAnswers();
  await press('Confirmar');
  await pressBack();
  expect(screen).toHavePathname('/till/pay');
  if (Platform.OS === 'ios') expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled).toBe(false);
  answer();
  await shown('Venta completada');
  await (Platform.OS === 'android' ? pressBack() : press('Nueva venta'));
  expect(screen).toHavePathname('/till');
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet, asks about unsaved text, and does not reach behind the lock', async () => {
    renderRouter('./app');
    await press(/Punto de venta/);
    await act(async () => router.push('/customers/new'));
    await type('Nombre', 'Colmado Ana');
    await pressBack();
    await shown('¿Descartar los cambios?');
    await pressBack();
    expect(screen.queryByText('¿Descartar los cambios?')).toBeNull();
    expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Colmado Ana');
    await pressBack();
    await press('Descartar');
    expect(screen).toHavePathname('/till');

    await press('Opciones de caja');
    await press('Bloquear caja');
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname('/till');
    screen.unmount();
    renderRouter('./app', { initialUrl: '/businesses' });
    await shown('Desbloquear');
    expect(screen.queryByText('Elija un negocio')).toBeNull();
    isConnected = false;
    await type('PIN', '1234');
    await press('Desbloquear');
    await press(/Punto de venta/);
    await shown('Caja 1');
    isConnected = true;
  });

  test('the back button asks about a typed address until it has been sent', async () => {
    const onClose = jest.fn();
    const sheet = <EmailSheet recipient={undefined} emails={[]} send={async () => {}} onClose={onClose} />;
    renderRouter({ index: () => <AppProviders>{sheet}</AppProviders> });
    await type('Correo', 'compras@example.com');
    await pressBack();
    await shown('¿Descartar los cambios?');
    await pressBack();
    await press('Enviar');
    expect(onClose).not.toHaveBeenCalled();
    await pressBack();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['/settings/fiscal', /certificado/i, /^Contraseña del/],
    ['/account', /Cambiar contraseña/, 'Nueva contraseña'],
  ])('the back button asks about a password typed in the sheet of %s', async (initialUrl, opener, label) => {
    renderRouter('./app', { initialUrl });
    await press(opener);
    await type(label, 'una-clave-larga');
    await pressBack();
    await shown('¿Descartar los cambios?');
  });
}

test("another server's address takes effect only if it answers, and is never shown the first one's token", async () => {
  renderRouter('./app', { initialUrl: '/account' });
  await press(/Cambiar de servidor/);
  await type('Dirección del servidor', 'router.example.com');
  await press('Conectar');
  await shown('En esa dirección no hay un servidor de Mostrador.');
  expect([connection.serverUrl(), connection.token()]).toEqual(['https://tienda.example.com', 'the-token']);

  await type('Dirección del servidor', '192.168.1.20:3000');
  await shown(/no va cifrada/);
  await press('Conectar');
  await shown('Iniciar sesión');
  await shown('http://192.168.1.20:3000');
  const elsewhere = requests.filter(({ url }) => !url.startsWith('https://tienda.example.com/'));
  expect(elsewhere.length).toBeGreaterThan(2);
  expect(elsewhere.filter(({ headers }) => headers.authorization)).toEqual([]);
});
