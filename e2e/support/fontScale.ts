import type { Page } from '@playwright/test';

interface FontScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
}

/** The part of React's fiber that leads from an element to the props of its `Text`. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: FontScalingProps | null;
}

/** Sets the `fontScale` that `useWindowDimensions` reports after the next resize. */
export function setReportedFontScale(page: Page, scale: number): Promise<void> {
  return page.evaluate(value => {
    document.documentElement.dataset.fontScale = String(value);
  }, scale);
}

/**
 * Multiplies the size of the mounted text by `scale`, as a phone's setting does. react-native-web
 * drops the `FontScalingProps`, so they are read from React's tree.
 */
export function scaleText(page: Page, scale: number): Promise<void> {
  return page.evaluate(fontScale => {
    function findProps(element: Element): FontScalingProps {
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      for (; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false || props?.maxFontSizeMultiplier) {
          return props;
        }
      }
      return {};
    }

    // All sizes are read first, because nested text inherits its size.
    const texts = [
      ...document.querySelectorAll('[dir=auto], [dir=auto] span'),
    ].map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, ...findProps(element) };
    });

    // An animation overrides the styles without changing those that React manages.
    function resizeText(
      text: (typeof texts)[number],
      multiplier: number,
    ): void {
      const multiply = (size: string): string =>
        size === 'normal' ? size : `calc(${size} * ${multiplier})`;
      text.element.animate(
        {
          fontSize: multiply(text.fontSize),
          lineHeight: multiply(text.lineHeight),
        },
        { id: 'fontScale', fill: 'forwards' },
      );
    }

    for (const text of texts) {
      const { element, maxFontSizeMultiplier = Infinity } = text;
      const multiplier =
        text.allowFontScaling === false
          ? 1
          : Math.min(fontScale, maxFontSizeMultiplier);
      resizeText(text, multiplier);
      if (
        text.adjustsFontSizeToFit &&
        element.scrollWidth > element.clientWidth
      ) {
        resizeText(
          text,
          (multiplier * (element.clientWidth - 1)) / element.scrollWidth,
        );
      }
    }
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
