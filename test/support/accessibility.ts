import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Axe's serious and critical findings, by all of its rules or only those named. */
export async function axeFindings(page: Page, runOnly?: string[]) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  return page.evaluate(
    async options => {
      const { violations } = await window.axe.run(options);
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(
            ({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html}`,
          ),
        );
    },
    {
      runOnly,
      resultTypes: ['violations'],
      selectors: false,
      iframes: false,
      preload: false,
    },
  );
}

/** Words that are split over two lines, and words or controls that no scrolling brings into view. */
export function clippings(page: Page) {
  return page.evaluate(() => {
    const root =
      [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const isShown = element =>
      !element.closest('[aria-hidden=true], select, svg');

    function isCutOff(element, { left, right }) {
      for (let box = element; box; box = box.parentElement) {
        const { overflowX } = getComputedStyle(box);
        if (overflowX === 'visible') continue;
        if (overflowX !== 'hidden') return false;
        const edges = box.getBoundingClientRect();
        if (left < edges.left - 1 || right > edges.right + 1) return true;
      }
      return false;
    }

    const found = new Set<string>();
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (texts.nextNode()) {
      const text = texts.currentNode;
      if (!isShown(text.parentElement)) continue;
      // An address or a file's name may be longer than any line.
      if (/\w[@_]\w|\.\p{L}/u.test(text.data)) continue;
      for (const { 0: word, index } of text.data.matchAll(/\w+([.,:]\d+)*/g)) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const lines = new Set(
          [...range.getClientRects()].map(({ top }) => top),
        );
        if (lines.size > 1) found.add(`split: ${word}`);
        else if (isCutOff(text.parentElement, range.getBoundingClientRect()))
          found.add(`cut off: ${text.data}`);
      }
    }
    for (const control of [...root.querySelectorAll('button, input')].filter(
      isShown,
    )) {
      const hidesNumber =
        /numeric|decimal/.test(control.inputMode) &&
        control.scrollWidth > control.clientWidth + 1;
      if (
        hidesNumber ||
        isCutOff(control.parentElement, control.getBoundingClientRect())
      )
        found.add(`cut off: ${control.ariaLabel ?? control.textContent}`);
    }
    return [...found];
  });
}

/** Controls that are too small for a thumb. */
export function smallTargets(page: Page) {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'button, a, input, textarea, select, [tabindex="0"][role]',
      ),
    ]
      .filter(control => !control.closest('[aria-hidden=true]'))
      .flatMap(control => {
        const { offsetWidth: width, offsetHeight: height } = control;
        const least = Math.min(width, height);
        return least > 0 && least < 44
          ? `${width} by ${height}: ${control.ariaLabel ?? control.textContent}`
          : [];
      }),
  );
}
