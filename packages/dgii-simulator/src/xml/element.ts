import Big from 'big.js';
import { Unfit } from '../verdict';

/** An element of a received document. Paths are child names joined by slashes. */
export class XmlElement {
  constructor(
    readonly name: string,
    readonly value: string,
    readonly children: XmlElement[],
  ) {}

  all(path: string): XmlElement[] {
    return path
      .split('/')
      .reduce<XmlElement[]>(
        (parents, name) => parents.flatMap((parent) => parent.children.filter((child) => child.name === name)),
        [this],
      );
  }

  has(path: string): boolean {
    return this.all(path).length > 0;
  }

  text(path: string): string | undefined {
    return this.all(path)[0]?.value;
  }

  one(path: string): XmlElement {
    const [found, ...others] = this.all(path);
    if (!found || others.length > 0) throw new Unfit('structure', `${this.name} debe tener un elemento ${path}.`);
    return found;
  }

  /** The sum of the amounts at the path: zero when there is none. */
  amount(path: string): Big {
    return sum(this.all(path).map((element) => new Big(element.value)));
  }

  *descendants(): Generator<XmlElement> {
    for (const child of this.children) {
      yield child;
      yield* child.descendants();
    }
  }
}

export function sum(amounts: Big[]): Big {
  return amounts.reduce((total, amount) => total.plus(amount), new Big(0));
}
