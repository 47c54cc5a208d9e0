import { z } from 'zod';
import type { BusinessEndpoint, Command } from '../api/endpoint';
import * as field from '../api/fields';
import { MAX_SEQUENCE_NUMBER } from '../ecf';
import { CERTIFICATION_STEPS, certification } from './checklist';
import { testSet, testSetReport } from './test-sets';

const MAX_WORKBOOK_BYTES = 5 * 1024 * 1024;
const MAX_PORTAL_XML_BYTES = 512 * 1024;

const permission = 'fiscal.manage';

const simulationInput = z.strictObject({
  /** Of each type. By default, past all that the business has used in DGII's certification service. */
  firstNumber: z
    .int()
    .min(1)
    .max(MAX_SEQUENCE_NUMBER - 1000)
    .optional(),
  /** By default that of DGII's data set. */
  sequenceExpiresOn: field.day.optional(),
});

export const certificationCommands = {
  markCertificationStep: {
    method: 'PUT',
    path: 'certification/steps',
    permission,
    summary: "Mark a step of DGII's certification as done, or not",
    input: z.strictObject({ step: z.enum(CERTIFICATION_STEPS), done: z.boolean() }),
    output: certification,
  },
  prepareSimulation: {
    method: 'POST',
    path: 'certification/simulation',
    permission,
    summary: "Make test documents of all ten types from the business's own data",
    input: simulationInput,
    output: testSet,
  },
  sendTestSet: {
    method: 'POST',
    path: 'certification/sets/:id/send',
    permission,
    summary: "Sign a test set and send it from its first document to DGII's certification service",
    input: field.byId,
    output: testSet,
  },
  pauseTestSet: {
    method: 'POST',
    path: 'certification/sets/:id/pause',
    permission,
    summary: 'Stop sending a test set after the document in hand',
    input: field.byId,
    output: testSet,
  },
  resumeTestSet: {
    method: 'POST',
    path: 'certification/sets/:id/resume',
    permission,
    summary: "Go on with a test set. After a lost reply, `arrived` says whether DGII's portal counts that document",
    input: field.byId.extend({ arrived: z.boolean().optional() }),
    output: testSet,
  },
} as const satisfies Record<string, Command>;

export const certificationQueries = {
  getCertification: {
    method: 'GET',
    path: 'certification',
    permission,
    summary: "The business's progress through DGII's certification",
    input: field.nothing,
    output: certification,
  },
  loadTestSet: {
    method: 'POST',
    path: 'certification/sets',
    permission,
    summary: "Check every row of one of DGII's test workbooks, and keep it if none has a problem",
    input: z.strictObject({
      kind: z.enum(['data', 'approvals']),
      fileName: field.text(255).optional(),
      file: field.file,
    }),
    maxFileBytes: MAX_WORKBOOK_BYTES,
    output: testSetReport,
  },
  signPortalXml: {
    method: 'POST',
    path: 'certification/signature',
    permission,
    summary: "Sign an XML file that DGII's portal hands out, such as the application or the sworn statement",
    input: z.strictObject({ file: field.file }),
    maxFileBytes: MAX_PORTAL_XML_BYTES,
    output: 'application/xml',
  },
  getTestXml: {
    method: 'GET',
    path: 'certification/documents/:id/xml',
    permission,
    summary: "A test document's signed XML; of a small E32, the full one",
    input: field.byId,
    output: 'application/xml',
  },
  getTestPdf: {
    method: 'GET',
    path: 'certification/documents/:id/pdf',
    permission,
    summary: "A test e-CF's printed form",
    input: field.byId,
    output: 'application/pdf',
  },
  getTestArchive: {
    method: 'GET',
    path: 'certification/sets/:id/archive',
    permission,
    summary: "A test set's XML and PDF files",
    input: field.byId,
    output: 'application/zip',
  },
} as const satisfies Record<string, BusinessEndpoint>;
