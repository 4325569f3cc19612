*,
::before {
  box-sizing: border-box;
  min-width: 0;
}

body {
  margin: 0;
  background: var(--canvas);
  color: var(--ink);
  font: var(--type-body);
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

h1 {
  font: var(--type-headline);
  letter-spacing: var(--tracking-tight);
}

h2 {
  font: var(--type-heading);
}

em {
  color: var(--brand);
  font-style: normal;
}

strong,
small {
  display: block;
}

small,
time {
  font: var(--type-small);
}

a {
  color: inherit;
  text-decoration-color: var(--edge);
  text-underline-offset: 0.2em;
  &:hover {
    text-decoration-color: currentcolor;
  }
}

button,
input,
select,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

ion-icon {
  flex: none;
  font-size: 1.25em;
  vertical-align: middle;
}

:focus-visible {
  outline: var(--space-xxs) solid var(--ink);
  outline-offset: var(--space-xxs);
}

h1:focus-visible {
  outline: none;
}

.soft,
time {
  color: var(--soft);
}

.good {
  --tone: var(--good);
}

.warning {
  --tone: var(--warning);
}

.danger {
  --tone: var(--danger);
}

.good,
.warning,
.danger {
  --wash: color-mix(in srgb, var(--tone) 12%, var(--panel));
  color: var(--tone);
}

.wordmark {
  font: var(--type-title);
  letter-spacing: var(--tracking-tight);
}

.overline,
.group {
  font: var(--type-overline);
  letter-spacing: var(--tracking-wide);
  text-transform: uppercase;
}

.overline {
  display: flex;
  gap: var(--space-sm);
  &::before {
    content: '';
    flex: 0 0 0.25em;
    border-radius: var(--radius-pill);
    background: var(--brand);
  }
}

.written {
  white-space: pre-wrap;
}

@keyframes arrive {
  from {
    opacity: 0;
    translate: 0 calc(-1 * var(--space-sm));
  }
}

@keyframes pulse {
  to {
    opacity: var(--pressed);
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
