export { createBusiness, getBusiness, loadBusiness, saveBusiness, toBusiness } from './business';
export { getLogo, loadLogo, removeLogo, saveLogo } from './logo';
export { mainWarehouseId, saveRegister, saveWarehouse, toRegister, toWarehouse } from './places';
