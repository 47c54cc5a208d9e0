import { ParseOption, XmlDocument, XmlElement, XmlParseError } from 'libxml2-wasm';

const OPTIONS = { option: ParseOption.XML_PARSE_NOBLANKS | ParseOption.XML_PARSE_NO_XXE, encoding: 'utf-8' };

/** Reads XML that others wrote, without the whitespace between its elements. Null if it is malformed or has a DTD. */
export function readXml<Result>(text: string, read: (root: XmlElement) => Result): Result | null {
  let document: XmlDocument | undefined;
  try {
    document = XmlDocument.fromBuffer(Buffer.from(text.trim()), OPTIONS);
    return document.dtd ? null : read(document.root);
  } catch (error) {
    if (error instanceof XmlParseError) return null;
    throw error;
  } finally {
    document?.dispose();
  }
}

/** A seed in canonical form, or null: a key signs nothing else at sign-in, whatever the reply holds. */
export const readSeed = (text: string): string | null =>
  readXml(text, (root) => (root.name === 'SemillaModel' ? root.canonicalizeToString() : null));

const childrenOf = (element: XmlElement): XmlElement[] =>
  element.find('*').filter((node) => node instanceof XmlElement);
const isNamedAsList = ({ name }: XmlElement): boolean => /^(mensajes$|ArrayOf)/i.test(name);
const isRecord = (element: XmlElement): boolean => !isNamedAsList(element) && childrenOf(element).length > 0;

/** An element as the JSON that DGII would have sent: a list, its text, or an object of its children. */
export function xmlToData(element: XmlElement): unknown {
  const children = childrenOf(element);
  if (children.length === 0) return isNamedAsList(element) && element.content === '' ? [] : element.content;
  return isNamedAsList(element) || children.every(isRecord)
    ? children.map(xmlToData)
    : Object.fromEntries(children.map((child) => [child.name, xmlToData(child)]));
}
