import {
  beginText,
  drawObject,
  drawSvgPath,
  endText,
  fill,
  moveText,
  PDFDocument,
  type PDFFont,
  type PDFImage,
  type PDFName,
  type PDFPage,
  type PDFRef,
  PrintScaling,
  popGraphicsState,
  pushGraphicsState,
  type RGB,
  rectangle,
  rgb,
  StandardFonts,
  setFillingColor,
  setFontAndSize,
  showText,
  translate,
} from '@cantoo/pdf-lib';
import type { Document, Logo, Paper } from '@pos/core';
import { layOutDocument } from './layout';
import { pdfFileName } from './names';
import { type BoxShape, leftEdge, type Page, type QrShape, type Weight } from './page';
import type { PrintOptions } from './standing';

interface Resources {
  fonts: Record<Weight, PDFFont>;
  /** By path, so that a QR repeated on every page is stored once. */
  codes: Map<string, PDFRef>;
  images: Map<Logo, PDFImage | null>;
}

/** The same document gives the same bytes, wherever and whenever it is rendered. */
export function renderPdf(document: Document, paper: Paper, options: PrintOptions = {}): Promise<Uint8Array> {
  return pagesToPdf(layOutDocument(document, paper, options), pdfFileName(document));
}

type Picture = Pick<Logo, 'mediaType' | 'data'>;

/** Null for an image that cannot be read, which must not cost the customer their receipt. */
const embedImage = (pdf: PDFDocument, { mediaType, data }: Picture): Promise<PDFImage | null> =>
  (mediaType === 'image/png' ? pdf.embedPng(data) : pdf.embedJpg(data)).catch(() => null);

/** Its size in pixels, or null if a PDF could not show it. */
export async function measureImage(image: Picture): Promise<Pick<Logo, 'width' | 'height'> | null> {
  return (await embedImage(await PDFDocument.create(), image))?.size() ?? null;
}

export async function pagesToPdf(pages: readonly Page[], fileName: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(fileName.replace(/\.pdf$/, ''));
  pdf.setLanguage('es-DO');
  // A viewer that shrinks the page to fit its margins would take the QR under DGII's least size.
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const fonts = {
    regular: pdf.embedStandardFont(StandardFonts.Helvetica),
    bold: pdf.embedStandardFont(StandardFonts.HelveticaBold),
  };
  const resources: Resources = { fonts, codes: new Map(), images: new Map() };
  for (const shape of pages.flatMap((page) => page.shapes)) {
    if (shape.kind === 'image' && !resources.images.has(shape.image))
      resources.images.set(shape.image, await embedImage(pdf, shape.image));
  }
  for (const page of pages) drawPage(pdf.addPage([page.width, page.height]), page, resources);
  return pdf.save();
}

function colorOf(hex: string): RGB {
  const channel = (start: number): number => rounded(Number.parseInt(hex.slice(start, start + 2), 16) / 255);
  return rgb(channel(1), channel(3), channel(5));
}

const rounded = (value: number): number => Math.round(value * 1000) / 1000;

function embedQr({ context }: PDFDocument, { path, size, color }: QrShape): PDFRef {
  const style = { color: colorOf(color), borderColor: undefined, borderWidth: 0, scale: undefined };
  const operators = drawSvgPath(path, { x: 0, y: 0, ...style });
  return context.register(context.formXObject(operators, { BBox: [-1, -size - 1, size + 1, 1] }));
}

/** Uses PDF's own operators, since `drawText` lists its font in the page again at every change of weight. */
function drawPage(target: PDFPage, page: Page, { fonts, codes, images }: Resources): void {
  const names: Record<Weight, PDFName> = {
    regular: target.node.newFontDictionary('Regular', fonts.regular.ref),
    bold: target.node.newFontDictionary('Bold', fonts.bold.ref),
  };
  const fromBottom = (y: number): number => rounded(page.height - y);
  const fillBox = ({ x, y, width, height, color }: Omit<BoxShape, 'kind'>): void =>
    target.pushOperators(
      setFillingColor(colorOf(color)),
      rectangle(rounded(x), fromBottom(y + height), rounded(width), rounded(height)),
      fill(),
    );

  for (const shape of page.shapes) {
    switch (shape.kind) {
      case 'text':
        target.pushOperators(
          beginText(),
          setFillingColor(colorOf(shape.color)),
          setFontAndSize(names[shape.weight], rounded(shape.size)),
          moveText(rounded(leftEdge(shape)), fromBottom(shape.y)),
          showText(fonts[shape.weight].encodeText(shape.text)),
          endText(),
        );
        break;
      case 'rule':
        fillBox({ ...shape, y: shape.y - shape.thickness / 2, height: shape.thickness });
        break;
      case 'box':
        fillBox(shape);
        break;
      case 'image': {
        const { x, y, width, height } = shape;
        const image = images.get(shape.image);
        if (image) target.drawImage(image, { x, y: fromBottom(y + height), width, height });
        break;
      }
      case 'qr': {
        const code = codes.get(shape.path) ?? embedQr(target.doc, shape);
        codes.set(shape.path, code);
        target.pushOperators(
          pushGraphicsState(),
          translate(rounded(shape.x), fromBottom(shape.y)),
          drawObject(target.node.newXObject('Qr', code)),
          popGraphicsState(),
        );
        break;
      }
    }
  }
}
