import { defineText } from './text';

export const logoText = defineText({
  es: {
    logo: 'Logo',
    help: (megabytes: number) =>
      `Sale en los documentos tamaño carta y en el enlace del cliente. PNG o JPEG de hasta ${megabytes} MB.`,
    choose: 'Subir logo',
    change: 'Cambiar logo',
    remove: 'Quitar logo',
    saved: 'Logo guardado',
    removed: 'Logo quitado',
    tooLarge: (megabytes: number) => `El archivo pasa de ${megabytes} MB. Elija una imagen más pequeña.`,
  },
  en: {
    logo: 'Logo',
    help: (megabytes) =>
      `It appears on letter-size documents and on the customer's link. A PNG or JPEG of up to ${megabytes} MB.`,
    choose: 'Upload logo',
    change: 'Change logo',
    remove: 'Remove logo',
    saved: 'Logo saved',
    removed: 'Logo removed',
    tooLarge: (megabytes) => `The file is over ${megabytes} MB. Choose a smaller image.`,
  },
});
