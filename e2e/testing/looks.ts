import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const HEIGHTS = { 360: 740, 768: 1024, 1440: 900 };
const NAMED = { ci: '360-light-es,1440-dark-en', all: '360,768,1440' };

/** "360-dark-en,768" is one look at 360 px and all four at 768 px. */
function readLooks(list) {
  return list.split(',').flatMap((look) => {
    const [width, ...parts] = look.split('-');
    const among = (all) => (all.some((one) => parts.includes(one)) ? all.filter((one) => parts.includes(one)) : all);
    return among(['light', 'dark']).flatMap((theme) =>
      among(['es', 'en']).map((language) => ({ width: Number(width), theme, language })),
    );
  });
}

const { LOOKS = 'ci', SCREENSHOT_DIR } = process.env;
const looks = readLooks(NAMED[LOOKS] ?? LOOKS);
export const viewports = [...new Set(looks.map(({ width }) => width))].map((width) => ({
  width,
  height: HEIGHTS[width] ?? 768,
}));

/** As if another tab had chosen it. */
const speak = (page, language) =>
  page.evaluate((chosen) => {
    localStorage.setItem('language', chosen);
    window.dispatchEvent(new StorageEvent('storage', { key: 'language' }));
  }, language);

/** The page itself never scrolls, so words or a control that do not fit stick out of a box around them. */
function tooWide() {
  function sticksOut(element) {
    const { right, width } = element.getBoundingClientRect();
    if (width === 0 || element.closest('[role=img]')) return false;
    const isCut = element.matches('div[dir]') && element.scrollWidth > element.clientWidth + 1;
    if (isCut && getComputedStyle(element).textOverflow !== 'ellipsis') return true;
    for (let box = element.parentElement; box && getComputedStyle(box).overflowX !== 'auto'; box = box.parentElement)
      if (box.clientWidth > 0 && right > box.getBoundingClientRect().right + 1) return true;
    return false;
  }
  return [...document.querySelectorAll('div[dir], input, [tabindex="0"]')]
    .filter(sticksOut)
    .map((element) => `too wide: ${(element.ariaLabel ?? element.textContent).slice(0, 80)}`);
}

async function seriousViolations(page) {
  // Loading axe again, or finishing in a blank page, would cost more than the check itself.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const builder = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/** Checks what the page shows in every look of its width, and leaves it in Spanish. */
export function inspectorOf(page) {
  const awaited = new Set();
  page.on('request', (request) => awaited.add(request));
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => awaited.delete(request));
  const isDrawn = () =>
    page.evaluate(async () => {
      for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
      const spinners = document.querySelectorAll('[role=status] [role=progressbar]');
      return ![...spinners].some((spinner) => spinner.checkVisibility());
    });
  const settled = () =>
    expect.poll(async () => (await isDrawn()) && awaited.size === 0, { intervals: [20] }).toBe(true);

  return async (name) => {
    for (const { width, theme, language } of looks.filter((look) => look.width === page.viewportSize().width)) {
      const label = `${name}-${width}-${theme}-${language}`;
      await page.emulateMedia({ colorScheme: theme });
      await speak(page, language);
      await settled();
      if (SCREENSHOT_DIR) await page.screenshot({ path: join(SCREENSHOT_DIR, `${label}.png`) });
      expect.soft([...(await seriousViolations(page)), ...(await page.evaluate(tooWide))], label).toEqual([]);
    }
    await speak(page, 'es');
  };
}
