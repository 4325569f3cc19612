// The server offers each dependency of package.json at /admin/packages/<name>.
export { html, nothing, render } from '/admin/packages/lit-html/lit-html.js';
export { keyed } from '/admin/packages/lit-html/directives/keyed.js';
export { repeat } from '/admin/packages/lit-html/directives/repeat.js';
export { default as i18next, t } from '/admin/packages/i18next/dist/esm/i18next.js';
export { tokenize } from '/admin/packages/linkifyjs/dist/linkify.mjs';
export * from '/admin/packages/@levelpitch/domain/languages.js';
export { MIN_ACCOUNT_QUERY } from '/admin/packages/@levelpitch/domain/limits.js';
export { DAY, HOUR, MINUTE, SECOND } from '/admin/packages/@levelpitch/domain/time.js';
