import { forgetView } from './resources.js';
import { focusHeading, redraw } from './screen.js';

const BASE = '/admin/';

export const menu = { open: false };

export const currentView = () => location.pathname.slice(BASE.length).replace(/\/$/, '');

export const currentQuery = () => Object.fromEntries(new URLSearchParams(location.search));

export const addressOf = (view, query) =>
  BASE + view + (query ? `?${new URLSearchParams(query)}` : '');

function arrive() {
  menu.open = false;
  forgetView();
  redraw();
}

export function go(address) {
  history.pushState(null, '', address);
  arrive();
}

/** Opens the desk's own links without a reload, and leaves "open in a new tab" to the browser. */
export function followLinks() {
  addEventListener('popstate', arrive);
  addEventListener('click', (event) => {
    const link = event.target.closest(`a[href^="${BASE}"]`);
    if (!link || event.ctrlKey || event.metaKey || event.shiftKey) return;

    event.preventDefault();
    const leavesView = link.pathname !== location.pathname;
    go(link.href);
    if (!leavesView) return;
    scrollTo(0, 0);
    focusHeading();
  });
}
