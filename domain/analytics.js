/** The periods that analytics covers, in days. The first is the default. */
export const PERIOD_DAYS = [7, 30, 90];

/** What can be viewed: a profile or page itself, its posts, or a page's openings. */
export const VIEW_SUBJECTS = ['actor', 'post', 'opening'];
