import { accounts } from './001-accounts';
import { catalogue } from './002-catalogue';
import { sales } from './003-sales';
import { fiscal } from './004-fiscal';
import { till } from './005-till';
import { mail } from './006-mail';

/** In order. A released migration is never edited, and its SQL must suit PostgreSQL 15. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-catalogue': catalogue,
  '003-sales': sales,
  '004-fiscal': fiscal,
  '005-till': till,
  '006-mail': mail,
};
