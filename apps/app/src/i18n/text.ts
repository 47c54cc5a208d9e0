import { currentLanguage, type Language, useLanguage } from './language';

interface Phrases {
  [key: string]: string | ((...facts: never[]) => string) | Phrases;
}

/** The same keys and arguments, with any wording. */
type Wording<T> = {
  [Key in keyof T]: T[Key] extends string
    ? string
    : T[Key] extends (...facts: infer Facts) => string
      ? (...facts: Facts) => string
      : Wording<T[Key]>;
};

export type Catalogue<T> = Record<Language, T>;

/** Spanish sets the shape; a phrase missing in English is a type error. */
export function defineText<T extends Phrases>(catalogue: { es: T; en: NoInfer<Wording<T>> }): Catalogue<Wording<T>>;
export function defineText(catalogue: Catalogue<Phrases>): Catalogue<Phrases> {
  return catalogue;
}

export function useText<T>(catalogue: Catalogue<T>): T {
  return catalogue[useLanguage()];
}

/** For code outside components, which does not render again when the language changes. */
export function textOf<T>(catalogue: Catalogue<T>): T {
  return catalogue[currentLanguage()];
}
