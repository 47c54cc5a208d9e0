export { createBusiness, getBusiness, loadBusiness, saveBusiness, toBusiness } from './business';
export { mainWarehouseId, saveRegister, saveWarehouse, toRegister, toWarehouse } from './places';
