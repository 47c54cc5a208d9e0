import { certificationText } from './certification';
import { defineText } from './text';

export const firstStepsText = defineText({
  es: {
    toSale: 'Primeros pasos',
    toEcf: 'Para emitir e-CF',
    progress: certificationText.es.progress,
    done: (step: string) => `${step}: listo`,
    hide: 'Ocultar',
    steps: {
      business: { title: 'Registre su negocio', help: 'Sus datos salen en cada recibo.' },
      product: { title: 'Agregue su primer producto', help: 'El nombre, el precio y cuántos tiene.' },
      shift: { title: 'Abra la caja', help: 'Con su PIN y el efectivo que hay para dar devuelta.' },
      sale: { title: 'Haga su primera venta', help: 'Toque el producto, luego Cobrar y Confirmar.' },
      certificate: {
        title: 'Suba su certificado digital',
        help: 'Es un archivo .p12. Se compra a una entidad autorizada por el INDOTEL.',
      },
      certification: { title: 'Certifíquese ante la DGII', help: 'Le guiamos por cada prueba de su portal.' },
      ranges: { title: 'Registre sus secuencias', help: 'Pida las de E31, E32 y E34 en la Oficina Virtual.' },
      authorization: { title: 'Registre la autorización', help: 'Desde entonces cada venta sale como e-CF.' },
    },
  },
  en: {
    toSale: 'First steps',
    toEcf: 'To issue e-CF',
    progress: certificationText.en.progress,
    done: (step) => `${step}: done`,
    hide: 'Hide',
    steps: {
      business: { title: 'Register your business', help: 'Its details appear on every receipt.' },
      product: { title: 'Add your first product', help: 'Its name, its price and how many you have.' },
      shift: { title: 'Open the till', help: 'With your PIN and the cash there is for change.' },
      sale: { title: 'Make your first sale', help: 'Tap the product, then Charge and Confirm.' },
      certificate: {
        title: 'Upload your digital certificate',
        help: 'It is a .p12 file, sold by the issuers that INDOTEL authorises.',
      },
      certification: { title: 'Get certified by DGII', help: "We guide you through each of its portal's tests." },
      ranges: { title: 'Enter your sequences', help: "Request those for E31, E32 and E34 in DGII's Oficina Virtual." },
      authorization: { title: 'Record the authorisation', help: 'From then on every sale is an e-CF.' },
    },
  },
});
