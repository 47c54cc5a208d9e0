import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { receptionUrls } from '@pos/core';
import { signCanonicalXml } from '@pos/dgii';
import { createSigner, openP12 } from '../dgii';
import { CERTIFICATE_PASSWORD, testCertificate } from './test-shop';

/** Anyone with a certificate, who can sign anything. */
export const stranger = () => createSigner(openP12(Buffer.from(testCertificate()), CERTIFICATE_PASSWORD));

/** A document of ours with a change, under a signature that holds. */
export const signAgain = (xml, change = (content) => content) =>
  signCanonicalXml(change(xml.replace(/<\?xml.*?\?>|<Signature .*<\/Signature>/g, '')), stranger());

export function postXml(url, xml, { name = `${randomUUID()}.xml`, headers = {} } = {}) {
  const body = new FormData();
  body.append('xml', new Blob([xml], { type: 'text/xml' }), name);
  return fetch(url, { method: 'POST', body, headers });
}

/** Puts a shop in the simulator's directory, at its own routes unless another address is given. */
export function listInDirectory(simulator, server, shop, changes = {}) {
  const { base } = receptionUrls(server.url, shop.id, 'ecf');
  const { rnc, legalName: nombre } = shop.profile;
  simulator.list({ nombre, rnc, urlRecepcion: base, urlAceptacion: base, urlOpcional: base, ...changes });
}

/** A web server on loopback that notes the paths that it is asked for. */
export async function startPeer(handle) {
  const asked = [];
  const server = createServer((request, response) => {
    asked.push(request.url);
    handle(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  const close = () => {
    server.closeAllConnections();
    server.close();
  };
  return { server, port, url: `http://127.0.0.1:${port}`, asked, close };
}
