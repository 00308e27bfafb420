import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { groupBy } from 'es-toolkit';
import type { Page } from 'playwright-core';

const LEAST_STRETCH = 100;

/** How far the longest list in view could still be scrolled. */
function heightOutOfSight(): number {
  const top = Array.from(document.querySelectorAll('[role=dialog]')).at(-1);
  return Math.max(
    0,
    ...Array.from((top ?? document).querySelectorAll('div'))
      .filter(
        box =>
          box.scrollHeight > box.clientHeight &&
          getComputedStyle(box).overflowY === 'auto' &&
          !box.closest('[aria-hidden=true]'),
      )
      .map(box => box.scrollHeight - box.clientHeight),
  );
}

/** The page itself never scrolls, so the window is stretched until its lists fit. */
export async function takePicture(
  page: Page,
  path: string,
  tallest: number,
): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  // A long list grows as more of it comes into view.
  for (let whole = height; whole < tallest;) {
    const hidden = await page.evaluate(heightOutOfSight);
    if (hidden === 0) break;
    whole = Math.min(tallest, whole + Math.max(hidden, LEAST_STRETCH));
    await page.setViewportSize({ width, height: whole });
    await page.evaluate(() => guide.settle());
  }
  await page.screenshot({ path });
  await page.setViewportSize({ width, height });
}

/** Lists every picture in the folder, so that a partial run adds to the last whole one. */
export async function writeIndex(folder: string): Promise<string> {
  const files = (await readdir(folder)).filter(file => file.endsWith('.png'));
  const screens = Object.entries(
    groupBy(files, file => file.split('.')[0] ?? ''),
  );
  const figure = (file: string): string =>
    `<figure><figcaption>${file.split('.').slice(1, -1).join(' · ')}</figcaption>
      <a href="${file}"><img src="${file}" alt="" loading="lazy"></a></figure>`;
  const path = join(folder, 'index.html');
  await writeFile(
    path,
    `<!doctype html><meta charset="utf-8"><title>Santun's screens</title>
    <style>
      body { font: 14px system-ui; margin: 24px }
      nav { columns: 16em } nav a { display: block }
      section { display: flex; gap: 16px; min-height: 400px; overflow-x: auto }
      figure { margin: 0 } img { zoom: 0.6; border: 1px solid gray }
    </style>
    <nav>${screens.map(([screen]) => `<a href="#${screen}">${screen}</a>`).join('')}</nav>
    ${screens.map(([screen, pictures]) => `<h2 id="${screen}">${screen}</h2><section>${pictures.map(figure).join('')}</section>`).join('\n')}`,
  );
  return path;
}
