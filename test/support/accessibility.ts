import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { TOUCH_TARGET } from '../../src/ui/tokens';

export async function findAxeViolations(page: Page) {
  // Legacy mode runs inside the page. The default mode opens another page for every run.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Finds text that overflows an ancestor, unless that ancestor scrolls horizontally. */
export function findOverflowingText(page: Page) {
  return page
    .locator('div[dir], h1, h2, h3')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      function isOverflowing(element: Element) {
        const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
        if (!isTruncated && element.scrollWidth > element.clientWidth + 1) return true;
        const { left, right } = element.getBoundingClientRect();

        for (let child = element; child.parentElement; child = child.parentElement) {
          const { overflowX, display } = getComputedStyle(child.parentElement);
          if (getComputedStyle(child).position === 'absolute' || overflowX === 'auto') return false;
          if (display === 'contents') continue;
          const bounds = child.parentElement.getBoundingClientRect();
          if (left < bounds.left - 1 || right > bounds.right + 1) return true;
        }
        return false;
      }
      return elements.filter(isOverflowing).map(({ textContent }) => textContent.slice(0, 40));
    });
}

export function findSmallTouchTargets(page: Page) {
  return page
    .locator('button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]')
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent.slice(0, 40)),
      TOUCH_TARGET,
    );
}
