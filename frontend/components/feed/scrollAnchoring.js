import { size } from '../../constants/theme';

// On iOS, disabling `maintainVisibleContentPosition` and enabling it again makes the list jump.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: size.target };

export const getScrollAnchoring = () => SCROLL_ANCHORING;
