import { defineText } from './text';

export const phonesText = defineText({
  es: {
    connectTitle: 'Conecte con su servidor',
    connectHelp: 'En la computadora, abra Ajustes → Conectar un teléfono y escanee el código. O escriba la dirección.',
    scan: 'Escanear el código QR',
    aim: 'Apunte la cámara al código QR.',
    address: 'Dirección del servidor',
    addressHelp: 'Como tienda.example.com o 192.168.1.20:3000',
    connect: 'Conectar',
    change: 'Cambiar de servidor',
    signsOut: 'Con otra dirección tendrá que iniciar sesión de nuevo. Las ventas sin enviar se quedan en este equipo.',
    unencrypted:
      'Esta conexión no va cifrada. Úsela solo en el wifi del negocio, con una contraseña que no tengan los clientes.',
    problems: {
      not_an_address: 'Eso no es una dirección. Escríbala como tienda.example.com o 192.168.1.20:3000.',
      needs_https: 'Fuera de la red del negocio, la dirección debe empezar con https://.',
      not_ours: 'En esa dirección no hay un servidor de Mostrador.',
      no_answer:
        'Esa dirección no responde. Revísela, y que el teléfono tenga internet o esté en el wifi del negocio con permiso para usar la red local.',
    },
    title: 'Conectar un teléfono',
    about: 'El código QR que lleva la aplicación a este servidor',
    steps: 'Abra Mostrador en el teléfono, toque «Escanear el código QR» e inicie sesión.',
    noSecret: 'El código solo lleva la dirección: cada persona entra con su propia cuenta.',
    codeFor: (origin: string) => `Código QR de ${origin}`,
    loopback:
      'Esta dirección solo sirve en esta computadora. Escriba la que tiene en la red del negocio, como 192.168.1.20:3000.',
  },
  en: {
    connectTitle: 'Connect to your server',
    connectHelp: 'On the computer, open Settings → Connect a phone and scan the code. Or type the address.',
    scan: 'Scan the QR code',
    aim: 'Point the camera at the QR code.',
    address: 'Server address',
    addressHelp: 'Like shop.example.com or 192.168.1.20:3000',
    connect: 'Connect',
    change: 'Change server',
    signsOut: 'With another address you will have to sign in again. Unsent sales stay on this device.',
    unencrypted:
      "This connection is not encrypted. Use it only on the shop's Wi-Fi, with a password that customers lack.",
    problems: {
      not_an_address: 'That is not an address. Type it like shop.example.com or 192.168.1.20:3000.',
      needs_https: "Outside the shop's network, the address must start with https://.",
      not_ours: 'There is no Mostrador server at that address.',
      no_answer:
        "That address does not answer. Check it, and that the phone is online, or on the shop's Wi-Fi with permission to use the local network.",
    },
    title: 'Connect a phone',
    about: 'The QR code that leads the app to this server',
    steps: 'Open Mostrador on the phone, tap "Scan the QR code" and sign in.',
    noSecret: 'The code holds only the address: each person signs in with their own account.',
    codeFor: (origin) => `QR code of ${origin}`,
    loopback:
      "This address works only on this computer. Type the one it has on the shop's network, like 192.168.1.20:3000.",
  },
});
