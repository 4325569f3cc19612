import { signIn } from '../api.js';
import { createForm, field, refusal } from '../components/form.js';
import { heading, renderLanguagePicker } from '../components/frame.js';
import { wordmark } from '../components/marks.js';
import { html, t } from '../libraries.js';

const form = createForm(signIn);

const input = (name, autocomplete) =>
  field(
    form,
    { name, label: t(`signIn.${name}`) },
    html`<input
      id=${name}
      name=${name}
      type=${name}
      autocomplete=${autocomplete}
      required
      aria-describedby="${name}-help"
      aria-invalid=${form.isInvalid(name)}
    />`,
  );

export const signInView = () => html`
  <div class="gate">
    <svg class="markings" viewBox="-1 -1 107 70" aria-hidden="true">
      <path
        d="M0 0h105v68H0zM52.5 0v68M0 14h16.5v40H0M105 14H88.5v40H105M0 25h5.5v18H0M105 25h-5.5v18h5.5"
      />
      <circle cx="52.5" cy="34" r="9.15" />
    </svg>
    <header class="row apart">${wordmark()} ${renderLanguagePicker()}</header>
    <main class="stack">
      ${heading('signIn')}
      <form class="stack close" novalidate @submit=${form.submit}>
        ${input('email', 'username')} ${input('password', 'current-password')} ${refusal(form)}
        <button class="button primary" aria-disabled=${form.busy}>${t('signIn.action')}</button>
      </form>
      <a class="onward" href="/">${t('signIn.forgot')}</a>
    </main>
  </div>
`;
