import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XmlDocument, XmlValidateError, XsdValidator } from 'libxml2-wasm';
import { Unfit } from '../verdict';

/** DGII's schemas, each compiled on first use. */
export class Schemas {
  private readonly compiled = new Map<string, { source: XmlDocument; validator: XsdValidator }>();

  constructor(private readonly directory: string) {
    // A wrong folder fails at start, not as a server error on the first sale.
    this.validator('semilla');
  }

  validate(name: string, xml: string): void {
    const validator = this.validator(name);
    const document = XmlDocument.fromString(xml);
    try {
      validator.validate(document);
    } catch (error) {
      if (!(error instanceof XmlValidateError)) throw error;
      throw new Unfit('structure', `El XML no cumple el esquema ${name}: ${error.message.trim().slice(0, 500)}`);
    } finally {
      document.dispose();
    }
  }

  dispose(): void {
    for (const { source, validator } of this.compiled.values()) {
      validator.dispose();
      source.dispose();
    }
    this.compiled.clear();
  }

  private validator(name: string): XsdValidator {
    let schema = this.compiled.get(name);
    if (!schema) {
      const source = XmlDocument.fromBuffer(readFileSync(join(this.directory, `${name}.xsd`)));
      schema = { source, validator: XsdValidator.fromDoc(source) };
      this.compiled.set(name, schema);
    }
    return schema.validator;
  }
}
