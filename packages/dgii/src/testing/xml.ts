import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XmlDocument, XsdValidator } from 'libxml2-wasm';
import { dgiiReferenceDir } from '../../../../testing/prerequisites';

function withDocument(xml, read) {
  const document = XmlDocument.fromString(xml);
  try {
    return read(document);
  } finally {
    document.dispose();
  }
}

/** The text of every element of a name, as a parser reads it. */
export const textsOf = (xml, name) =>
  withDocument(xml, (document) => document.find(`//*[local-name()="${name}"]`).map((node) => node.content));

const validators = new Map();

/** Throws unless the document fits one of DGII's schemas, such as "ecf-31". */
export function validate(xml, schemaName) {
  if (!validators.has(schemaName)) {
    const schema = XmlDocument.fromBuffer(readFileSync(join(dgiiReferenceDir, 'xsd', `${schemaName}.xsd`)));
    validators.set(schemaName, { schema, validator: XsdValidator.fromDoc(schema) });
  }
  withDocument(xml, (document) => validators.get(schemaName).validator.validate(document));
}
