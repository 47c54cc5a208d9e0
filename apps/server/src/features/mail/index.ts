export { recordBounce } from './bounces';
export { emailDocument, emailEnclosure, listAccountEmails, listEmails } from './emails';
export { folderMailer, type Mailer, type Message, smtpMailer } from './mailer';
export { startPostman } from './postman';
