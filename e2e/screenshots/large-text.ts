import type { Page } from "@playwright/test";

const FONT_SCALE = 1.5;
const RENDER_DELAY_MS = 300;

interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/** Sets the `fontScale` of useWindowDimensions, from which the grids compute their cell sizes. */
async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    document.documentElement.dataset.fontScale = String(scale);
    window.visualViewport?.dispatchEvent(new Event("resize"));
  }, fontScale);
  await page.waitForTimeout(RENDER_DELAY_MS);
}

/** Runs `action` with the text as a phone draws it at FONT_SCALE, which the preview ignores. */
export async function withLargeText(page: Page, action: () => Promise<unknown>): Promise<void> {
  await setFontScale(page, FONT_SCALE);
  const originals = await page.evaluateHandle((fontScale) => {
    // react-native-web drops the scaling props, so they are read from the element's React fiber.
    function getScale(element: HTMLElement): number {
      const entry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
      for (let fiber: Fiber | null = entry?.[1] ?? null; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (maxScale) return Math.min(fontScale, maxScale);
      }
      return fontScale;
    }

    const elements = document.querySelectorAll<HTMLElement>(
      "[dir=auto], [dir=auto] span, input, textarea",
    );
    const texts = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, cssText: element.style.cssText };
    });
    for (const { element, fontSize, lineHeight } of texts) {
      const scale = getScale(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
    return texts;
  }, FONT_SCALE);
  await action();
  await originals.evaluate((texts) =>
    texts.forEach(({ element, cssText }) => (element.style.cssText = cssText)),
  );
  await setFontScale(page, 1);
}
