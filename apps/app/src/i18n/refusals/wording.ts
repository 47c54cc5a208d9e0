export type RefusalWording<Facts> = { [Code in keyof Facts]: string | ((facts: Facts[Code]) => string) };
