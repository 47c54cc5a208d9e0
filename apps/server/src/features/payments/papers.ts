import { layOutPayment, layOutStatement, type Page, paymentFileName, statementFileName } from '@pos/receipts';
import { pagesToPdf } from '@pos/receipts/pdf';
import type { CommandHandler, File, QueryHandler } from '../../requests/handlers';
import { loadLogo } from '../business';
import { emailEnclosure } from '../mail';
import { getStatement } from './accounts';
import { loadPayment } from './records';

const pdfFile = async (name: string, pages: Page[]): Promise<File> => ({
  name,
  content: await pagesToPdf(pages, name),
});

export const getPaymentPdf: QueryHandler<'getPaymentPdf'> = async ({ id, paper }, { tx, actor }) => {
  const payment = await loadPayment(tx, id);
  const logo = await loadLogo(tx, actor.businessId);
  return () => pdfFile(paymentFileName(payment), layOutPayment(payment, paper, { logo }));
};

export const getStatementPdf: QueryHandler<'getStatementPdf'> = async (input, context) => {
  const statement = await getStatement(input, context);
  const logo = await loadLogo(context.tx, context.actor.businessId);
  return () => pdfFile(statementFileName(statement), layOutStatement(statement, { logo }));
};

export const emailPayment: CommandHandler<'emailPayment'> = {
  handle: async (input, context) =>
    emailEnclosure(context, input, { payment: await loadPayment(context.tx, input.paymentId) }),
};

export const emailStatement: CommandHandler<'emailStatement'> = {
  handle: async (input, context) =>
    emailEnclosure(context, input, { statement: await getStatement({ id: input.partyId, from: input.from }, context) }),
};
