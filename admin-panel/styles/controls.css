.button,
.chip,
.round,
.onward {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--target);
  text-decoration: none;
  cursor: pointer;
  transition:
    filter var(--quick),
    background-color var(--quick);
  &:hover {
    filter: brightness(1.15);
  }

  &:active,
  &[aria-disabled='true'] {
    opacity: var(--pressed);
  }
}

.button {
  padding: var(--space-sm) var(--space-lg);
  border: var(--hairline) var(--chalk);
  border-radius: var(--radius-control);
  font: var(--type-action);
  &:hover {
    background-color: var(--wash, var(--raised));
  }

  &.primary,
  &.destructive {
    border: 0;
    background: var(--brand) var(--brand-glow);
    color: var(--canvas);
  }

  &.destructive {
    background: var(--danger);
  }

  &[aria-disabled='true'] {
    cursor: progress;
  }
}

.chip {
  padding-inline: var(--space-lg);
  border-radius: var(--radius-pill);
  background: var(--raised);
  font: var(--type-label);
  &[aria-current] {
    background: var(--brand);
    color: var(--canvas);
    font-weight: 700;
  }
}

.round {
  width: var(--target);
  padding: 0;
  border-radius: var(--radius-pill);
  background: var(--raised);
}

.onward {
  color: var(--brand);
  font: var(--type-action);
}

.field {
  display: grid;
  gap: var(--space-sm);
  label {
    font: var(--type-label);
  }
}

.field :is(input, textarea),
.search input {
  width: 100%;
  min-height: var(--control);
  padding: var(--space-sm) var(--space-lg);
  border: var(--hairline) var(--edge);
  border-radius: var(--radius-control);
  background: var(--panel);
  &::placeholder {
    color: var(--soft);
  }

  &:focus-visible {
    outline-color: var(--brand);
    outline-offset: calc(-1 * var(--space-xxs));
  }

  &[aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
}

.field textarea {
  min-height: var(--text-area);
  padding-block: var(--space-md);
  background: var(--canvas);
  resize: vertical;
}

.search,
.picker {
  position: relative;
  display: flex;
  gap: var(--space-sm);
  > ion-icon {
    position: absolute;
    inset-inline-start: var(--space-md);
    top: 50%;
    translate: 0 -50%;
    color: var(--soft);
    pointer-events: none;
  }
}

.search {
  input {
    padding-inline-start: var(--target);
  }

  .button {
    flex: none;
  }
}

.picker select {
  min-height: var(--target);
  padding-inline: var(--space-xxl) var(--space-lg);
  border-radius: var(--radius-pill);
  background: var(--raised);
  font: var(--type-label);
  appearance: none;
  cursor: pointer;
}

.check {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--target);
  cursor: pointer;
  input {
    flex: none;
    width: 1.25em;
    height: 1.25em;
    margin: 0;
    accent-color: var(--brand);
  }
}
