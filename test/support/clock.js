/** The clock that a test hands to the server. It runs with real time until it is frozen. */
export function createClock() {
  let base = Date.now;
  let offset = 0;
  return {
    now: () => new Date(base() + offset),
    advance: (milliseconds) => (offset += milliseconds),
    freeze() {
      const moment = base();
      base = () => moment;
    },
    reset: () => ([base, offset] = [Date.now, 0]),
  };
}
