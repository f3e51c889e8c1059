import type { Page } from '@playwright/test';

/** The part of React's fiber that leads from an element to the props of its `Text`. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
}

/** Sets the `fontScale` that `useWindowDimensions` reports after the next resize. */
export function setReportedFontScale(page: Page, scale: number): Promise<void> {
  return page.evaluate(value => {
    document.documentElement.dataset.fontScale = String(value);
  }, scale);
}

/**
 * Multiplies the size of the mounted text by `scale`, as a phone's setting does. react-native-web
 * drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's tree.
 */
export function scaleText(page: Page, scale: number): Promise<void> {
  return page.evaluate(fontScale => {
    function getMultiplier(element: Element): number {
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      for (; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) {
          return 1;
        }
        if (props?.maxFontSizeMultiplier) {
          return Math.min(fontScale, props.maxFontSizeMultiplier);
        }
      }
      return fontScale;
    }

    const elements = [
      ...document.querySelectorAll('[dir=auto], [dir=auto] span'),
    ];
    // All sizes are read first, because nested text inherits its size.
    const keyframes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const multiplier = getMultiplier(element);
      return {
        fontSize: `calc(${fontSize} * ${multiplier})`,
        lineHeight:
          lineHeight === 'normal'
            ? lineHeight
            : `calc(${lineHeight} * ${multiplier})`,
      };
    });
    // An animation overrides the styles without changing those that React manages.
    elements.forEach((element, index) =>
      element.animate(keyframes[index], { id: 'fontScale', fill: 'forwards' }),
    );
  }, scale);
}

/** Undoes `scaleText`. */
export function resetTextScale(page: Page): Promise<void> {
  return page.evaluate(() =>
    document
      .getAnimations()
      .filter(({ id }) => id === 'fontScale')
      .forEach(animation => animation.cancel()),
  );
}
