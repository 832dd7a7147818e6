import type { Page } from "@playwright/test";

/** Runs in the page. Sets the `fontScale` that each mounted `useWindowDimensions` returns. */
function setFontScale(fontScale: number) {
  function updateHooks(firstFiber) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      for (let hook = fiber.memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.fontScale)
          hook.queue?.dispatch((dimensions) => ({ ...dimensions, fontScale }));
      }
      updateHooks(fiber.child);
    }
  }

  // The server's pages have no React root.
  const container = Object.entries(document.getElementById("root") ?? {}).find(
    ([key]) => key.startsWith("__reactContainer$"),
  );
  updateHooks(container?.[1].stateNode.current);
  return new Promise((resolve) => setTimeout(resolve, 100));
}

/** Runs in the page. Returns one animation per text element; cancelling it restores the size. */
function applyTextScale(systemScale: number): Animation[] {
  // React Native Web drops the scaling props, so they are read from the components above the element.
  function getScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith("__reactFiber$"),
    );
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier)
        return Math.min(systemScale, props.maxFontSizeMultiplier);
    }
    return systemScale;
  }

  // All sizes are read before any is changed, since nested text inherits them.
  const scaledElements = [
    ...document.querySelectorAll("[dir], [dir] span, input, textarea"),
  ].flatMap((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    // Icons are glyphs of another font, and keep their size on a phone.
    if (!fontFamily.includes("Inter")) return [];
    const scale = getScale(element);
    const keyframe = {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight:
        lineHeight === "normal"
          ? lineHeight
          : `${parseFloat(lineHeight) * scale}px`,
    };
    return [{ element, keyframe }];
  });
  return scaledElements.map(({ element, keyframe }) =>
    element.animate(keyframe, { fill: "forwards" }),
  );
}

/** Emulates the system text size, which React Native Web ignores, while `action` runs. */
export async function runWithTextScale(
  page: Page,
  scale: number,
  action: () => Promise<void>,
) {
  await page.evaluate(setFontScale, scale);
  const animations = await page.evaluateHandle(applyTextScale, scale);
  await action();
  await animations.evaluate((list) => {
    for (const animation of list) animation.cancel();
  });
  await page.evaluate(setFontScale, 1);
}
