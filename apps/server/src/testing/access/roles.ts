export const ALL = 'admin seller cashier accountant';
export const ADMIN = 'admin';
export const TILL = 'admin cashier';
export const SELLING = 'admin seller cashier';
export const OFFICE = 'admin accountant';
export const NOBODY = '';
