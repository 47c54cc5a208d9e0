import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Logo } from '@pos/core';
import { qrUrlOfFields, signerRncOf } from '@pos/dgii';
import { layOutTestEcf } from '@pos/receipts';
import { pagesToPdf } from '@pos/receipts/pdf';
import { zipFiles } from '@pos/sheets';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import { found, type QueryHandler } from '../../requests/handlers';
import type { Services } from '../../services';
import { loadLogo } from '../business';
import { CERTIFICATION } from './issuer';
import { documentsOf, setIn } from './records';

type Stored = Row<'test_documents'>;
type Bytes = { name: string; content: Uint8Array | string };

/** DGII names a file after whoever signs it. */
const nameOf = (document: Stored): string => `${signerRncOf(document)}${document.encf}`;

const xmlOf = (document: Stored): Bytes => ({
  name: `${nameOf(document)}.xml`,
  content: found(document.xml ?? undefined),
});

async function pdfOf(document: Stored, { dgiiHosts }: Services, logo: Logo | null): Promise<Bytes> {
  const { format, fields, summary } = document;
  const securityCode = found(document.security_code ?? undefined);
  const type = found(format === 'approval' ? undefined : format);
  const destination = { hosts: dgiiHosts, environment: CERTIFICATION };
  const qrUrl = qrUrlOfFields(fields, { securityCode, summarized: summary !== null }, destination);
  const name = `${nameOf(document)}.pdf`;
  return { name, content: await pagesToPdf(layOutTestEcf({ type, fields, securityCode, qrUrl }, logo), name) };
}

const documentById = async (tx: Tx, id: string): Promise<Stored> =>
  found(await tx.selectFrom('test_documents').selectAll().where('id', '=', id).executeTakeFirst());

export const getTestXml: QueryHandler<'getTestXml'> = async ({ id }, { tx }) => xmlOf(await documentById(tx, id));

export const getTestPdf: QueryHandler<'getTestPdf'> = async ({ id }, { tx, actor, services }) => {
  const [document, logo] = [await documentById(tx, id), await loadLogo(tx, actor.businessId)];
  return () => pdfOf(document, services, logo);
};

export const getTestArchive: QueryHandler<'getTestArchive'> = async ({ id }, { tx, actor, services }) => {
  const { kind } = await setIn(tx, id, 'sending', 'paused', 'unconfirmed', 'rejected', 'accepted');
  const [documents, logo] = [await documentsOf(tx, id), await loadLogo(tx, actor.businessId)];
  return async () => {
    const files: Record<string, Bytes['content']> = {};
    for (const document of documents) {
      const { name, content } = xmlOf(document);
      files[`${document.summary_xml ? 'subir-al-portal' : 'xml'}/${name}`] = content;
      if (document.summary_xml) files[`resumenes/${name}`] = document.summary_xml;
      if (document.format === 'approval') continue;
      const pdf = await pdfOf(document, services, logo);
      files[`pdf/${pdf.name}`] = pdf.content;
      await letOthersRun();
    }
    return { name: `certificacion-${kind}.zip`, content: zipFiles(files) };
  };
};
