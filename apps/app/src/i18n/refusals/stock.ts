import { MAX_COUNT_AGE_DAYS, type StockRefusals, type stockFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

export const stockRefusalText: Catalogue<RefusalWording<StockRefusals>> = {
  es: {
    stock_not_tracked: ({ description }) => `${description} no lleva inventario. Quítelo, o actívelo en su ficha.`,
    count_too_old: ({ description }) =>
      `${description} se contó hace más de ${MAX_COUNT_AGE_DAYS} días. Cuéntelo de nuevo o descarte el conteo.`,
    warehouse_is_main: 'El almacén principal no se puede desactivar. Elija primero otro como principal.',
    warehouse_not_empty: ({ products }) =>
      `Aquí ${products === 1 ? 'queda 1 producto' : `quedan ${products} productos`} con existencia distinta de cero. Transfiérala o ajústela primero.`,
    warehouse_has_registers: ({ registerName }) =>
      `${registerName} vende de este almacén. Pásela a otro o desactívela primero.`,
    last_register: 'Es la única caja activa. Agregue otra antes de desactivarla.',
    too_many_places: ({ limit }) => `El máximo es ${limit}. Cambie el nombre de uno inactivo y vuelva a usarlo.`,
    repricing_unfinished: 'Un cambio de precios de esta categoría quedó a medias. Termínelo primero.',
  },
  en: {
    stock_not_tracked: ({ description }) =>
      `${description} does not track stock. Remove it, or turn that on in its form.`,
    count_too_old: ({ description }) =>
      `${description} was counted over ${MAX_COUNT_AGE_DAYS} days ago. Count it again or discard the count.`,
    warehouse_is_main: 'The main warehouse cannot be deactivated. Choose another main one first.',
    warehouse_not_empty: ({ products }) =>
      `The stock of ${products === 1 ? '1 product' : `${products} products`} here is not zero. Transfer or adjust it first.`,
    warehouse_has_registers: ({ registerName }) =>
      `${registerName} sells from this warehouse. Move it to another or deactivate it first.`,
    last_register: 'This is the only active register. Add another before deactivating it.',
    too_many_places: ({ limit }) => `The most is ${limit}. Rename an inactive one and use it again.`,
    repricing_unfinished: 'A price change of this category was left half done. Finish it first.',
  },
};

export const stockFieldText: Catalogue<Record<keyof typeof stockFieldErrors, string>> = {
  es: {
    same_warehouse: 'Elija un almacén distinto del de origen.',
    warehouse_inactive: 'Ese almacén está inactivo.',
    repeated_product: 'Este producto ya está en otra línea.',
    cut_too_deep: 'Una rebaja debe ser menor de 100 %.',
  },
  en: {
    same_warehouse: 'Choose a warehouse other than the origin.',
    warehouse_inactive: 'That warehouse is inactive.',
    repeated_product: 'This product is already on another line.',
    cut_too_deep: 'A cut must be under 100 %.',
  },
};
