export { recordBounce } from './bounces';
export { emailDocument, listEmails } from './emails';
export { folderMailer, type Mailer, smtpMailer } from './mailer';
export { startPostman } from './postman';
