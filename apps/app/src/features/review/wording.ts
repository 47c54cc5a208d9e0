import { commands, formatMoney, type Problem, type ReviewFlag } from '@pos/core';
import { refusalText, termsText, textOf } from '@/i18n';
import { reviewText } from '@/i18n/review';

/** In the past tense where it has one: the refusal's own words tell a cashier what to change, and it is too late for that. */
export function reasonOf(problem: Problem): string {
  const told = (textOf(reviewText).flags as Partial<Record<Problem['code'], string>>)[problem.code];
  if (!told) return refusalText(problem);
  return 'description' in problem ? `${told}: ${problem.description}` : told;
}

export const operationOf = ({ commandName }: ReviewFlag): string =>
  (textOf(reviewText).commands as Record<string, string>)[commandName] ?? commandName;

/** The content of a parked command other than a sale, as labels and values. */
export function contentOf({ commandName, input }: ReviewFlag): [label: string, value: string][] {
  const { methods, name, phone } = textOf(termsText);
  const count = commandName === 'closeShift' && commands.closeShift.input.safeParse(input).data?.counted;
  if (count)
    return (['cash', 'card', 'transfer'] as const).map((method) => [methods[method], formatMoney(count[method])]);
  const labels: Record<string, string> = {
    name,
    phone,
    taxId: 'RNC',
    amount: textOf(termsText).amount,
    description: textOf(reviewText).reason,
  };
  return Object.entries(labels).flatMap(([key, label]): [string, string][] =>
    input[key] ? [[label, String(input[key])]] : [],
  );
}
