// Each function runs in the browser through `locator.evaluate`, so it must be self-contained.

/** Returns the visible text and the accessible labels inside `root`. */
export function getTexts(root) {
  const attributeNames = ['aria-label', 'aria-valuetext', 'placeholder', 'alt', 'title'];
  const isInitials = (element) =>
    element.closest('[aria-hidden=true]') && element.textContent.length <= 2;
  const texts = [...root.querySelectorAll('*')]
    .filter((element) => (element.closest('select') ?? element).checkVisibility())
    .filter((element) => !isInitials(element))
    .flatMap((element) => [
      ...attributeNames.map((name) => element.getAttribute(name)),
      ...[...element.childNodes].filter((node) => node instanceof Text).map(({ data }) => data),
    ]);
  return [...new Set([document.title, ...texts])].filter((text) => text?.trim());
}

/** Returns each text inside `root` that extends past the viewport or an ancestor that clips it. */
export function findClippedTexts(root) {
  const tolerance = 1;

  function isClipped(node) {
    const range = document.createRange();
    range.selectNodeContents(node);
    const text = range.getBoundingClientRect();
    // A trailing space hangs past the end of a line, and glyph boxes exceed a tight line height.
    const slack = parseFloat(getComputedStyle(node.parentElement).fontSize) / 3;
    let isScrollableY = false;

    for (let element = node.parentElement; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      const hasEllipsis = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
      if (hasEllipsis || style.overflowX === 'auto' || style.clipPath !== 'none') return false;
      isScrollableY ||= style.overflowY === 'auto';

      const box = element.getBoundingClientRect();
      const excessX = Math.max(box.left - text.left, text.right - box.right);
      const excessY = Math.max(box.top - text.top, text.bottom - box.bottom);
      if (style.overflowX === 'hidden' && excessX > slack) return true;
      if (style.overflowY === 'hidden' && !isScrollableY && excessY > slack) return true;
    }
    return text.right > innerWidth + tolerance;
  }

  return [...root.querySelectorAll('*')]
    .filter((element) => element.checkVisibility())
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text && node.data.trim() && isClipped(node))
    .map(({ data }) => data);
}

/** Returns the controls inside `root` that are under 44 px. Links within a sentence are exempt. */
export function findSmallTargets(root) {
  const minSize = 44;
  const selector =
    'a, button, input, select, textarea, [role=link], [role=checkbox], [role=radio], [role=switch]';
  return [...root.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility())
    .filter((control) => getComputedStyle(control).display !== 'inline')
    .map((control) => control.closest('label') ?? control)
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map((control) => {
      const name = control.ariaLabel ?? control.textContent;
      return `${name}: ${control.offsetWidth}x${control.offsetHeight}`;
    });
}

/** Doubles the size of the text inside `root`, as a phone's 200% setting does. Icons stay as is. */
export function doubleTextSize(root) {
  const textStyles = [...root.querySelectorAll('[dir=auto], span')]
    .filter((element) => !element.closest('[aria-hidden=true], [role=img]'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of textStyles) {
    element.dataset.originalStyle = element.style.cssText;
    element.style.fontSize = `calc(2 * ${fontSize})`;
    element.style.lineHeight = `calc(2 * ${lineHeight})`;
  }
}

export function restoreTextSize(root) {
  for (const element of root.querySelectorAll('[data-original-style]')) {
    element.style.cssText = element.dataset.originalStyle;
    delete element.dataset.originalStyle;
  }
}

/** Describes the focused element, and whether it is `target`. */
export function getFocusState(target) {
  const element = document.activeElement;
  if (element === document.body) return { isTarget: false, isVisible: true };

  // A text input shows the outline on its container.
  const hasOutline = [element, element.parentElement].some((candidate) => {
    const { outlineStyle, outlineWidth } = getComputedStyle(candidate);
    return outlineStyle !== 'none' && parseFloat(outlineWidth) > 0;
  });
  const { left, top, width, height } = element.getBoundingClientRect();
  const isUncovered = [2, height / 2, height - 2].some((offset) =>
    element.contains(document.elementFromPoint(left + width / 2, top + offset)),
  );
  return {
    isTarget: element === target,
    isVisible: hasOutline && isUncovered,
    description: `<${element.localName}> ${element.ariaLabel ?? element.textContent}`,
  };
}
