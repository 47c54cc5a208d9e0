export { recordBounce } from './bounces';
export { emailDocument, emailEnclosure, listAccountEmails, listEmails } from './emails';
export { folderMailer, type Mailer, smtpMailer } from './mailer';
export { startPostman } from './postman';
