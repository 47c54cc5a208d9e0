import { appendFileSync, existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

/** DGII's schemas, certification cases and tax ids. They are not ours to ship, so tests read them in place. */
export const dgiiReferenceDir = resolve(
  process.env.DGII_REFERENCE_DIR ?? join(import.meta.dirname, '../../shared/dgii'),
);

function findProgram(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((dir) => join(dir, name))
    .find((path) => existsSync(path));
}

/** The headless shell comes first: it runs the tests in two thirds of the time. */
export const chromiumPath =
  process.env.CHROMIUM_PATH ?? findProgram('chromium-headless-shell') ?? findProgram('chromium');

/** Notes a check that cannot run here. `npm test` lists the notes at its end, and fails on any under CI. */
export function noteSkip(reason: string): void {
  if (process.env.SKIP_LOG) appendFileSync(process.env.SKIP_LOG, `${reason}\n`);
}

/** For `skipIf`: true when one of the programs, or 'dgii-reference', is absent. */
export function lacks(...needs: string[]): boolean {
  const missing = needs.filter((need) =>
    need === 'dgii-reference' ? !existsSync(join(dgiiReferenceDir, 'xsd')) : !findProgram(need),
  );
  for (const need of missing) {
    noteSkip(
      need === 'dgii-reference'
        ? "checks against DGII's schemas and samples: set DGII_REFERENCE_DIR"
        : `checks that need ${need}: it is not on PATH`,
    );
  }
  return missing.length > 0;
}
