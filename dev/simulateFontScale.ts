import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Stands in for the phone's text size setting, which react-native-web does not have. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  document.body.style.setProperty('--font-scale', String(fontScale));

  for (const rule of [...document.styleSheets].flatMap(sheet => [...sheet.cssRules])) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const property of ['font-size', 'line-height']) {
      const size = rule.style.getPropertyValue(property);
      if (size.endsWith('px'))
        rule.style.setProperty(property, `calc(${size} * var(--font-scale))`);
    }
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      const scale = Math.min(fontScale, getMaxFontScale(element) || Infinity);
      element.style.setProperty('--font-scale', String(scale));
    }
  }).observe(document.body, { childList: true, subtree: true });
}

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the element's React fiber. */
function getMaxFontScale(element: HTMLElement): number | undefined {
  let fiber = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1] as Fiber | null;
  while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
  return fiber?.memoizedProps?.maxFontSizeMultiplier ?? undefined;
}
