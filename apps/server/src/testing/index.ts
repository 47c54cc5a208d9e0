export { accountOf } from './accounts';
export { createClient } from './client';
export { codeIn, codeMailedTo } from './codes';
export { runProgram } from './program';
export { startTestServer } from './test-server';
export { CERTIFICATE_PASSWORD, createTestShop, freeTextSale, PASSWORD, PIN, testCertificate } from './test-shop';
export { createTestStore, removeStore } from './test-store';
