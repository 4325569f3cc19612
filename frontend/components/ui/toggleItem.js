/** Returns `list` without `value` if it is present, and with it otherwise. */
export const toggleItem = (list, value) =>
  list.includes(value) ? list.filter((other) => other !== value) : [...list, value];
