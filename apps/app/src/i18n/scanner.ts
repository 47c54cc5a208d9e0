import { defineText } from './text';

export const scannerText = defineText({
  es: {
    scan: 'Escanear',
    aim: 'Apunte la cámara al código de barras.',
    denied: 'Mostrador no tiene permiso para usar la cámara',
    deniedHelp: 'La necesita solo para leer códigos de barras. Dele permiso, o escriba el código abajo.',
    settings: 'Abrir ajustes',
    browserSettings: 'Toque el icono a la izquierda de la dirección, permita la cámara y vuelva a tocar Escanear.',
    needsHttps: 'El navegador solo presta la cámara a páginas con HTTPS. Escriba el código abajo.',
    failed: 'No se pudo encender la cámara. Escriba el código abajo.',
    qrDeniedHelp: 'Dele permiso, o cierre y escriba la dirección.',
    qrFailed: 'No se pudo encender la cámara. Cierre y escriba la dirección.',
    code: 'Código',
  },
  en: {
    scan: 'Scan',
    aim: 'Point the camera at the barcode.',
    denied: 'Mostrador has no permission to use the camera',
    deniedHelp: 'It needs it only to read barcodes. Allow it, or type the code below.',
    settings: 'Open settings',
    browserSettings: 'Tap the icon left of the address, allow the camera, and tap Scan again.',
    needsHttps: 'Browsers lend the camera only to pages with HTTPS. Type the code below.',
    failed: 'The camera could not be started. Type the code below.',
    qrDeniedHelp: 'Allow it, or close this and type the address.',
    qrFailed: 'The camera could not be started. Close this and type the address.',
    code: 'Code',
  },
});
