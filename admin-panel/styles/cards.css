.card {
  padding: var(--space-lg);
  border: var(--hairline) var(--line);
  border-radius: var(--radius-card);
  background: var(--panel);
  > footer {
    padding-top: var(--space-lg);
    border-top: var(--hairline) var(--line);
  }
}

.rows {
  padding-block: var(--space-xs);
  > li {
    padding-block: var(--space-md);
  }

  > li + li {
    border-top: var(--hairline) var(--line);
  }
}

.subject,
.queue {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  > div {
    flex: 1;
  }
}

.subject {
  align-items: start;
}

.entry .written {
  font: var(--type-small);
}

.tile b {
  font: var(--type-figure);
}

.queue {
  padding-block: var(--space-xl);
  text-decoration: none;
  transition: border-color var(--quick);
  &:hover {
    border-color: var(--brand);
  }

  &.waiting {
    background: var(--panel) linear-gradient(110deg, var(--panel) 40%, var(--tint));
  }

  &.waiting b {
    color: var(--brand);
  }
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--target);
  height: var(--target);
  border-radius: var(--radius-pill);
  background: var(--wash, var(--raised));
  color: var(--tone, var(--soft));
  object-fit: cover;
  &.page,
  &.large {
    background: var(--tint);
    color: var(--brand);
  }

  &.page {
    border-radius: var(--radius-control);
  }

  &.page:not(:has(ion-icon)) {
    font: var(--type-initials);
    text-transform: uppercase;
  }

  &.large {
    box-sizing: content-box;
    padding: var(--space-md);
    font: var(--type-title);
  }
}

.badge {
  margin-inline-start: var(--space-xs);
  font-size: 0.8em;
}

.tag {
  display: inline-flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-tag);
  background: var(--wash, var(--raised));
  font: var(--type-caption);
}

.meter {
  display: inline-flex;
  align-items: end;
  gap: var(--space-xxs);
  height: 1em;
  i {
    width: var(--space-xs);
    height: 100%;
    border-radius: var(--space-xxs);
    background: var(--brand);
  }

  :nth-child(1) {
    height: 40%;
  }

  :nth-child(2) {
    height: 60%;
  }

  :nth-child(3) {
    height: 80%;
  }

  &.amateur :nth-child(n + 2),
  &.semi_pro :nth-child(n + 3),
  &.pro :nth-child(4) {
    background: var(--chalk);
  }
}

.quote,
.callout {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--wash, var(--raised));
}

.quote {
  .tag {
    background: var(--panel);
  }

  &.long {
    max-height: var(--excerpt);
    overflow-y: auto;
  }

  img,
  video {
    align-self: start;
    max-width: 100%;
    max-height: var(--photo);
    border-radius: var(--radius-tag);
  }
}

.callout {
  display: flex;
  gap: var(--space-md);
  font: var(--type-label);
  li {
    padding-top: var(--space-xs);
  }
}

.notice {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  padding-block: var(--space-xxl);
  text-align: center;
  p {
    max-width: var(--form);
  }
}

.skeleton {
  display: grid;
  grid-template: var(--target) var(--control) / var(--target) 1fr 1fr;
  gap: var(--space-md);
  animation: pulse var(--pulse) infinite alternate;
  i {
    border-radius: var(--radius-control);
    background: var(--raised);
  }

  :nth-child(2) {
    margin-block: var(--space-md);
  }

  :last-child {
    grid-column: 1 / -1;
  }
}

/* Queue tiles and audit rows have no body under their header. */
:is(.queues, .rows) > .skeleton {
  grid-template-rows: var(--target);
  :last-child {
    display: none;
  }
}

.queues > .skeleton {
  padding-block: var(--space-xl);
}

.rows > .skeleton {
  padding: var(--space-md) 0;
  border: 0;
}

.reload-failure {
  position: sticky;
  bottom: var(--space-lg);
  border-color: var(--danger);
  background: var(--raised);
}

@media (width < 600px) {
  .subject {
    flex-wrap: wrap;
    row-gap: 0;
    time {
      flex-basis: 100%;
      padding-inline-start: calc(var(--target) + var(--space-md));
    }
  }
}
