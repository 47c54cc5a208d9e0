export { DrawerSelect } from './drawer-select';
export { ProductPicker } from './product-picker';
export { useMainWarehouseId, useWarehouseOptions } from './warehouses';
