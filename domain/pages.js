export const PAGE_TYPES = ['club', 'scout', 'agency'];

export const isVerifiedClub = ({ type, verified }) => type === 'club' && verified;

const VERIFIED_DETAILS = ['name', 'type', 'country', 'level'];

/** Whether an edit changes something that a moderator checked, and so costs the page its badge. */
export const changesVerifiedDetails = (page, edited) =>
  VERIFIED_DETAILS.some((detail) => page[detail] !== edited[detail]);
