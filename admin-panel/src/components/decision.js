import { errorText, post } from '../api.js';
import { html, keyed, nothing, t } from '../libraries.js';
import { refresh } from '../resources.js';
import { focusHeading, redraw } from '../screen.js';
import { createForm, field, refusal } from './form.js';
import { icon } from './marks.js';
import { toast } from './toast.js';

// A note outlives its dialog, so that closing it to read the evidence again loses nothing.
const drafts = new Map();
let asking;

const dialog = () => document.querySelector('dialog');

/** Sends a decision. Refused or not, the view is read again: a colleague may have been quicker. */
async function sendDecision(path, body, done) {
  try {
    await post(path, body);
    dialog()?.close();
    toast(done);
    focusHeading();
  } finally {
    refresh();
  }
}

function ask(decision) {
  const { name, subject, path, body, option } = decision;
  const draftKey = name + path;
  const say = (part) => t(`decisions.${name}.${part}`, { subject });
  const form = createForm(async (values) => {
    const chosen = option && { [option]: option in values };
    await sendDecision(path, { ...body, ...chosen, note: values.note }, say('done'));
    drafts.delete(draftKey);
  });
  asking = { ...decision, draftKey, say, form };
  redraw();
  dialog().showModal();
}

/**
 * A button that asks first, then posts `body` and a note to `path`. Its words are under
 * `decisions.<name>`, and `option` names a further yes-or-no value of the body.
 */
export const decisionButton = (decision) => html`
  <button class="button ${decision.look}" @click=${() => ask(decision)}>
    ${icon(decision.icon)}${t(`decisions.${decision.name}.action`)}
  </button>
`;

/** A button that posts to `path` without a confirmation dialog. */
export function renderReviewButton(path) {
  function handleClick({ detail: clickCount }) {
    // The second click of a double click would hit the next item's button.
    if (clickCount > 1) return;
    sendDecision(path, {}, t('common.reviewed')).catch((error) =>
      toast(errorText(error), 'danger'),
    );
  }
  return html`<button class="button good" @click=${handleClick}>
    ${icon('checkmark')}${t('common.review')}
  </button>`;
}

const question = ({ say, form, draftKey, option, look, needsReason }) => html`
  <dialog aria-labelledby="question" aria-describedby="consequence">
    <form class="stack" novalidate @submit=${form.submit}>
      <h2 id="question">${say('question')}</h2>
      <p id="consequence" class="soft">${say('consequence')}</p>
      ${field(
        form,
        {
          name: 'note',
          label: t(needsReason ? 'decisions.reason' : 'decisions.note'),
          hint: say('hint'),
        },
        html`<textarea
          id="note"
          name="note"
          dir="auto"
          ?required=${needsReason}
          aria-describedby="note-help"
          aria-invalid=${form.isInvalid('note')}
          .defaultValue=${drafts.get(draftKey) ?? ''}
          @input=${({ target }) => drafts.set(draftKey, target.value)}
        ></textarea>`,
      )}
      ${option ? html`<label class="check"><input type="checkbox" name=${option} />${say('option')}</label>` : nothing}
      ${refusal(form)}
      <footer class="actions">
        <button class="button" type="button" @click=${() => dialog().close()}>
          ${t('common.cancel')}
        </button>
        <button
          class="button ${look === 'danger' ? 'destructive' : 'primary'}"
          aria-disabled=${form.busy}
        >
          ${say('action')}
        </button>
      </footer>
    </form>
  </dialog>
`;

export const decisionDialog = () => (asking ? keyed(asking, question(asking)) : nothing);
