import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { Spool } from './spool';
import { ZipWriter } from './zip';

test('a zip of more than 65,535 files opens whole', async () => {
  const directory = await Spool.open();
  const zip = new ZipWriter(directory);
  const at = new Date('2027-01-06T15:00:00-04:00');
  const files = Array.from({ length: 66_000 }, (_, index) => ({ name: `año/${index}.xml`, at, text: `ñ${index}` }));
  const chunks = [await zip.add(files)];
  for await (const chunk of zip.end()) chunks.push(chunk);
  await directory.close();
  let count = 0;
  const opened = unzipSync(Buffer.concat(chunks), { filter: () => ++count === files.length });
  expect(strFromU8(opened['año/65999.xml'])).toBe('ñ65999');
});
