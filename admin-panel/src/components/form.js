import { errorText } from '../api.js';
import { html, nothing } from '../libraries.js';
import { redraw } from '../screen.js';
import { callout } from './marks.js';

/** A form's state. `submit` hands its values to `send` once, and keeps a refusal in `error`. */
export function createForm(send) {
  const form = {
    busy: false,
    error: null,
    isInvalid: (name) => Boolean(form.error?.fields?.[name]),
    async submit(event) {
      event.preventDefault();
      if (form.busy) return;
      const values = Object.fromEntries(new FormData(event.target));
      Object.assign(form, { busy: true, error: null });
      redraw();
      await send(values).catch((error) => (form.error = error));
      form.busy = false;
      redraw();
      event.target.querySelector('[aria-invalid=true]')?.focus();
    },
  };
  return form;
}

/** `control` has the id `name`, and is described by `<name>-help`. */
export const field = (form, { name, label, hint }, control) => html`
  <div class="field">
    <label for=${name}>${label}</label>
    ${control}
    <small id="${name}-help" class=${form.isInvalid(name) ? 'danger' : 'soft'}>
      ${form.isInvalid(name) ? errorText(form.error.fields[name]) : hint}
    </small>
  </div>
`;

export const refusal = ({ error }) =>
  error && !error.fields
    ? html`<div role="alert">${callout('danger', errorText(error))}</div>`
    : nothing;
