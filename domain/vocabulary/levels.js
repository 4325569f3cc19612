/** Lowest first. */
export const LEVELS = ['amateur', 'semi_pro', 'pro', 'elite'];

/** How many steps `level` is above `other`; negative when it is below. */
export const levelsAbove = (level, other) => LEVELS.indexOf(level) - LEVELS.indexOf(other);
