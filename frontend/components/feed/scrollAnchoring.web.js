/** A browser's scroll view has no `autoscrollToTopThreshold`. */
export const getScrollAnchoring = (isAtTop) => ({ disabled: isAtTop });
