export { createBusiness, getBusiness, loadBusiness, saveBusiness, toBusiness } from './business';
export { mainWarehouseId, toRegister, toWarehouse } from './places';
