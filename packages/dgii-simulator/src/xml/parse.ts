import { DOMParser } from '@xmldom/xmldom';
import { ParseOption, XmlDocument, XmlParseError } from 'libxml2-wasm';
import { Unfit } from '../verdict';
import { XmlElement } from './element';

const ELEMENT_NODE = 1;

export interface ParsedXml {
  /** The document without whitespace between elements, which DGII drops before it verifies. */
  compact: string;
  /** The content, without the signature. */
  root: XmlElement;
  signature: Element | undefined;
}

export function parseXml(bytes: Uint8Array): ParsedXml {
  const compact = compactXml(bytes);
  const root = new DOMParser().parseFromString(compact, 'text/xml').documentElement;
  if (root.namespaceURI) throw new Unfit('structure', 'El elemento raíz no debe tener espacio de nombres.');
  const children = childElements(root);
  const signature = children.at(-1)?.localName === 'Signature' ? children.pop() : undefined;
  return { compact, signature, root: new XmlElement(root.nodeName, '', children.map(toXmlElement)) };
}

function compactXml(bytes: Uint8Array): string {
  if (Buffer.from(bytes).includes('<!DOCTYPE')) throw new Unfit('structure', 'El XML no puede declarar un DTD.');
  try {
    // libxml2 goes first because xmldom mends malformed XML instead of refusing it.
    const document = XmlDocument.fromBuffer(bytes, { encoding: 'utf-8', option: ParseOption.XML_PARSE_NOBLANKS });
    const compact = document.toString({ format: false });
    document.dispose();
    // xmldom would turn these two into line feeds, as XML 1.1 does, and so change the digest.
    return compact.replace(/[\u0085\u2028]/g, (character) => `&#${character.charCodeAt(0)};`);
  } catch (error) {
    if (!(error instanceof XmlParseError)) throw error;
    throw new Unfit('structure', `El XML está mal formado: ${error.message.trim()}`);
  }
}

function childElements(parent: Element): Element[] {
  return Array.from(parent.childNodes).filter((node): node is Element => node.nodeType === ELEMENT_NODE);
}

function toXmlElement(element: Element): XmlElement {
  const children = childElements(element).map(toXmlElement);
  return new XmlElement(element.nodeName, children.length > 0 ? '' : (element.textContent ?? ''), children);
}
