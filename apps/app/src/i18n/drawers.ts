import { defineText } from './text';

export const drawersText = defineText({
  es: {
    drawer: 'Caja',
    drawerHelp: 'El efectivo queda registrado en el cuadre de ese turno.',
    noneOpen: 'No hay ninguna caja abierta para el efectivo. Abra un turno o elija otra forma de pago.',
  },
  en: {
    drawer: 'Till',
    drawerHelp: "The cash is recorded in that shift's closing report.",
    noneOpen: 'No till is open for the cash. Open a shift or choose another method.',
  },
});
