import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

function focusTitle(screen) {
  const title = screen.querySelector('h1') ?? screen;
  title.tabIndex = -1;
  title.focus({ preventScroll: true });
}

/**
 * Returns props for the root view of a screen. When the screen is shown, the focus moves to the
 * control that last had it there, or else to the title.
 */
export function useScreenFocus() {
  const isShown = useIsFocused();
  const screenRef = useRef(null);
  const lastFocusedRef = useRef(null);

  useEffect(() => {
    if (!isShown) return;
    const screen = screenRef.current;
    if (screen.contains(lastFocusedRef.current)) {
      lastFocusedRef.current.focus({ preventScroll: true });
    } else {
      focusTitle(screen);
    }
  }, [isShown]);

  function handleFocus({ target, currentTarget }) {
    // React also bubbles the events of sheets, which are outside the screen's element.
    if (currentTarget.contains(target)) lastFocusedRef.current = target;
    // On Tab, a browser does not scroll to a control that is already partly visible.
    if (target.matches('[role]:focus-visible')) target.scrollIntoView({ block: 'nearest' });
  }
  // An inactive tab stays in the layout, covered by the active one, so it must be inert.
  return { ref: screenRef, inert: !isShown, onFocus: handleFocus };
}

/** The backdrop would be an unlabelled Tab stop, and the sheet library takes no props for it. */
function removeTabStopsOutside(content) {
  if (!content) return;
  for (const element of content.closest('[aria-modal]').querySelectorAll('[tabindex]')) {
    if (!content.contains(element)) element.removeAttribute('tabindex');
  }
}

function restoreFocus(opener) {
  if (opener.isConnected) return opener.focus({ preventScroll: true });
  const shownScreen = [...document.querySelectorAll('main')].find(
    (screen) => screen.offsetParent && !screen.closest('[aria-hidden=true]'),
  );
  if (shownScreen) focusTitle(shownScreen);
}

/**
 * Returns props for the content view of a sheet. On unmount the focus returns to the control that
 * opened the sheet, or to the screen's title if that control is gone.
 */
export function useSheetFocus() {
  // `Modal` reads the opener too late if the sheet has an `autoFocus` field.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => restoreFocus(opener), [opener]);
  return { ref: removeTabStopsOutside };
}
