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

/** An element as the JSON that DGII would have sent: its text, a list, or an object of its children. */
export function xmlToData(element: XmlElement): unknown {
  const children = element.find('*').filter((node) => node instanceof XmlElement);
  if (children.length === 0) return element.content;
  return /^(mensajes$|ArrayOf)/i.test(element.name)
    ? children.map(xmlToData)
    : Object.fromEntries(children.map((child) => [child.name, xmlToData(child)]));
}
