import { Dimensions, type TextProps } from "react-native";

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const styleSheet = new CSSStyleSheet();
styleSheet.replaceSync(`[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`);
document.adoptedStyleSheets.push(styleSheet);

const observer = new MutationObserver(scaleTextElements);
let fontScale = 1;

// It is registered before the app's listeners, so they receive the changed value.
Dimensions.addEventListener("change", () => {
  Object.assign(Dimensions.get("window"), { fontScale });
});

/** react-native-web drops the font scaling props, so they are read from React's tree. */
function findInheritedProp<Name extends keyof TextProps>(
  element: Element,
  name: Name,
): TextProps[Name] | undefined {
  let fiber = Object.entries(element).find(([key]) =>
    key.startsWith("__reactFiber"),
  )?.[1] as Fiber | null | undefined;
  while (fiber && fiber.memoizedProps?.[name] === undefined) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps?.[name];
}

function getMultiplier(element: Element): number {
  if (findInheritedProp(element, "allowFontScaling") === false) {
    return 1;
  }
  const maxMultiplier = findInheritedProp(element, "maxFontSizeMultiplier");
  return maxMultiplier ? Math.min(fontScale, maxMultiplier) : fontScale;
}

function isTextElement(element: Element): element is HTMLElement {
  return (
    element instanceof HTMLElement &&
    (element.matches("input, textarea") ||
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE))
  );
}

function scaleLength(length: string, multiplier: number): string {
  return length === "normal" ? length : `calc(${length} * ${multiplier})`;
}

function scaleTextElements(): void {
  // The computed sizes are the app's own only while the sheet is disabled.
  styleSheet.disabled = true;
  const measurements = [...document.body.querySelectorAll("*")]
    .filter(isTextElement)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of measurements) {
    const multiplier = getMultiplier(element);
    const { dataset, style } = element;
    dataset.scaledText = "";
    style.setProperty("--scaled-font-size", scaleLength(fontSize, multiplier));
    style.setProperty(
      "--scaled-line-height",
      scaleLength(lineHeight, multiplier),
    );
  }
  styleSheet.disabled = false;
  // Discards the mutations that this function made.
  observer.takeRecords();
}

/** Emulates a phone's system text size: `scale` is 2 for 200%. */
export function emulateFontScale(scale: number): void {
  if (scale === fontScale) {
    return;
  }
  fontScale = scale;
  if (scale === 1) {
    observer.disconnect();
    styleSheet.disabled = true;
  } else {
    observer.observe(document.body, {
      attributeFilter: ["class", "style"],
      childList: true,
      subtree: true,
    });
    scaleTextElements();
  }
  // Dimensions emits its change event only after a resize.
  window.visualViewport?.dispatchEvent(new Event("resize"));
}
