import { accounts } from './001-accounts';
import { catalogue } from './002-catalogue';
import { sales } from './003-sales';
import { fiscal } from './004-fiscal';
import { till } from './005-till';
import { mail } from './006-mail';
import { ledger } from './007-ledger';
import { stock } from './008-stock';
import { purchases } from './009-purchases';
import { payments } from './010-payments';
import { spreadsheets } from './011-spreadsheets';
import { taxpayers } from './012-taxpayers';
import { ecfTypes } from './013-ecf-types';
import { issuing } from './014-issuing';
import { certification } from './015-certification';
import { receiving } from './016-receiving';
import { expenses } from './017-expenses';
import { filings } from './018-filings';
import { reports } from './019-reports';
import { team } from './020-team';
import { backups } from './021-backups';
import { signing } from './022-signing';
import { longHistory } from './023-long-history';
import { selling } from './024-selling';
import { margins } from './025-margins';

/** In order. A released migration is never edited, and its SQL must suit PostgreSQL 15. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-catalogue': catalogue,
  '003-sales': sales,
  '004-fiscal': fiscal,
  '005-till': till,
  '006-mail': mail,
  '007-ledger': ledger,
  '008-stock': stock,
  '009-purchases': purchases,
  '010-payments': payments,
  '011-spreadsheets': spreadsheets,
  '012-taxpayers': taxpayers,
  '013-ecf-types': ecfTypes,
  '014-issuing': issuing,
  '015-certification': certification,
  '016-receiving': receiving,
  '017-expenses': expenses,
  '018-filings': filings,
  '019-reports': reports,
  '020-team': team,
  '021-backups': backups,
  '022-signing': signing,
  '023-long-history': longHistory,
  '024-selling': selling,
  '025-margins': margins,
};
