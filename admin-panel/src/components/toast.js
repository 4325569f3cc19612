import { html, nothing, SECOND } from '../libraries.js';
import { redraw } from '../screen.js';
import { icon } from './marks.js';

const SHOWN_FOR = 4.5 * SECOND;
const ICONS = { good: 'checkmark-circle', danger: 'alert-circle' };

let shown = nothing;
let timer;

function show(content) {
  shown = content;
  redraw();
}

export function toast(message, tone = 'good') {
  show(html`<p class="toast"><span class=${tone}>${icon(ICONS[tone])}</span>${message}</p>`);
  clearTimeout(timer);
  timer = setTimeout(show, SHOWN_FOR, nothing);
}

export const toastRegion = () => html`<div role="status">${shown}</div>`;
