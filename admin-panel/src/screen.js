import { render } from './libraries.js';

let template;

/** The whole desk is one function of its state. Whatever changes that state calls this. */
export const redraw = () => template && render(template(), document.body);

export function mount(root) {
  template = root;
  redraw();
}

/** For when the control that had the focus has gone. */
export const focusHeading = () => document.querySelector('h1').focus({ preventScroll: true });
