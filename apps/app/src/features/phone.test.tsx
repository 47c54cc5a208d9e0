// The whole app on a phone's preset, against a stand-in server and an in-memory store.
import { systemClock } from '@pos/sync';
import { ANA, aProduct, BUSINESS, FakeServer } from '@pos/sync/testing';
import { Camera } from 'expo-camera';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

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

global.WebSocket = class {
  close() {}
};
global.fetch = async (url, { body, headers }) => {
  if (!isConnected) throw new TypeError('Network request failed');
  requests.push({ url, headers });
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

test('a phone signs in to its server, is denied the camera, sells offline with the tip, shares the PDF, and opens every screen', async () => {
  server.role = 'admin';
  server.save('business', { ...BUSINESS, pricesIncludeTax: false, legalTip: true });
  server.save('products', PAINT);
  renderRouter('./app');

  await type('Dirección del servidor', 'Tienda.example.com/');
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

  for (const [path, title] of [
    ['/products', 'Productos'],
    [`/products/${PAINT.id}`, 'Pintura'],
    ['/products/categories', 'Categorías'],
    ['/customers', 'Clientes'],
    ['/customers/new', 'Nuevo cliente'],
    ['/documents', 'Documentos'],
    ['/documents/new?type=quote', 'Nueva cotización'],
    ['/returns', 'Devolución'],
    ['/shifts', 'Turnos'],
    ['/fiscal', 'DGII'],
    [`/shifts/${sale.shiftId}`, 'Cuadre de caja'],
    [`/shifts/${sale.shiftId}/close`, 'Cerrar turno'],
    ['/reports', 'Reportes'],
    ['/review', 'Por revisar'],
    ['/settings', 'Ajustes'],
    ['/settings/business', 'Negocio y caja'],
    ['/settings/fiscal', 'Facturación electrónica'],
    ['/account', 'Cuenta'],
  ]) {
    await act(async () => router.replace(path));
    expect(await screen.findByRole('heading', { name: title }, PATIENCE)).toBeTruthy();
  }
});
