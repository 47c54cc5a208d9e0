import { PAPERS } from '@pos/core';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { pdfQr, pdfText } from '../../../testing/pdf';
import { lacks } from '../../../testing/prerequisites';
import { renderPdf } from './pdf';
import { AWKWARD_NAME, FULL_QR, invoice, line, manyLines, SUMMARY_QR, VARIANTS } from './testing/samples';

afterEach(() => vi.useRealTimers());

test('a reprint on another day is the same file', async () => {
  const first = await renderPdf(invoice(), 'letter');
  vi.setSystemTime('2031-05-05');
  expect(await renderPdf(invoice(), 'letter')).toEqual(first);
});

describe.skipIf(lacks('pdftotext', 'pdftoppm')).each(PAPERS)('a PDF on %s paper', (paper) => {
  test('keeps names, accents and amounts as text', async () => {
    const text = pdfText(await renderPdf(invoice(), paper));
    expect(text).toContain(AWKWARD_NAME);
    expect(text).toContain('Ferretería La Económica');
    expect(text).toMatch(/Total +RD\$5,423\.60/);
    expect(text).toContain('31-01-2027 20:30:05');
  });

  test('prints what it can of letters that the font lacks', async () => {
    const lines = [line({ description: 'Dvořák 寿 🍺 (5€) \\' })];
    expect(pdfText(await renderPdf(invoice({ lines }), paper))).toContain('Dvorák ? ? (5€) \\');
  });

  test('has a QR that scans, or none on a non-fiscal receipt', async () => {
    expect(await pdfQr(await renderPdf(invoice(), paper))).toBe(FULL_QR);
    expect(await pdfQr(await renderPdf(VARIANTS.consumer, paper))).toBe(SUMMARY_QR);
    expect(await pdfQr(await renderPdf(VARIANTS.nonFiscal, paper))).toBeNull();
  });

  test('holds every line of the longest invoice', async () => {
    const text = pdfText(await renderPdf(invoice({ lines: manyLines(1000) }), paper));
    expect(text.match(/Artículo \d+\./g)).toHaveLength(1000);
  });
});
