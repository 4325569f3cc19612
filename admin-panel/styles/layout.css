.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  &.close {
    gap: var(--space-sm);
  }
}

.row,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.apart {
  justify-content: space-between;
}

.actions {
  justify-content: end;
  gap: var(--space-md) var(--space-sm);
  > :not(.button) {
    flex: 1 1 var(--tile);
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, var(--form)), 1fr));
  gap: var(--space-lg) var(--space-xl);
}

.queues {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, var(--form)), 1fr));
  gap: var(--space-md);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: var(--space-md);
}

.shell main {
  width: min(100%, var(--column));
  margin-inline: auto;
  padding: var(--space-xl) var(--space-lg) var(--space-xxl);
  > .overline {
    margin-top: var(--space-md);
  }
}

.sidebar {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  max-height: 100dvh;
  padding: var(--space-sm) var(--space-lg);
  overflow-y: auto;
  border-bottom: var(--hairline) var(--line);
  background: var(--canvas);
}

.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.menu {
  display: grid;
  gap: var(--space-lg);
  .group {
    padding: var(--space-sm) var(--space-md);
    color: var(--soft);
  }

  a {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    min-height: var(--target);
    padding-inline: var(--space-md);
    border-radius: var(--radius-control);
    color: var(--soft);
    text-decoration: none;
    &:hover {
      background: var(--panel);
      color: var(--ink);
    }

    &[aria-current] {
      background: var(--tint);
      color: var(--brand);
      font-weight: 500;
    }
  }

  .count {
    flex: none;
    margin-inline-start: auto;
    padding: var(--space-xxs) var(--space-sm);
    border-radius: var(--radius-pill);
    background: var(--brand);
    color: var(--canvas);
    font: var(--type-overline);
  }
}

.whoami {
  margin-top: auto;
  padding-block: var(--space-lg) var(--space-sm);
  border-top: var(--hairline) var(--line);
}

.gate {
  position: relative;
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100dvh;
  padding: var(--space-xl) var(--space-lg);
  overflow: clip;
  isolation: isolate;
  main {
    gap: var(--space-xl);
    place-self: center;
    width: min(100%, var(--form));
    padding-block: var(--space-xl);
  }

  h1 {
    font: var(--type-hero);
  }

  .button {
    min-height: var(--control);
  }
}

.markings {
  position: absolute;
  top: 0;
  left: 50%;
  z-index: -1;
  width: 110vmax;
  fill: none;
  stroke: var(--line);
  translate: -50% -42%;
  rotate: -24deg;
  mask: linear-gradient(var(--canvas) 45%, transparent 80%);
  * {
    vector-effect: non-scaling-stroke;
    stroke-width: var(--space-xxs);
  }
}

dialog {
  width: min(100% - 2 * var(--space-lg), var(--dialog));
  max-width: none;
  padding: var(--space-xl);
  border: var(--hairline) var(--line);
  border-radius: var(--radius-card);
  background: var(--panel);
  color: inherit;
  animation: arrive var(--quick);
  &::backdrop {
    background: var(--scrim);
  }

  h2 {
    font: var(--type-title);
    font-variant-numeric: lining-nums;
  }
}

.toast {
  position: fixed;
  inset: var(--space-lg) var(--space-lg) auto;
  z-index: 3;
  display: flex;
  gap: var(--space-sm);
  width: fit-content;
  margin-inline: auto;
  padding: var(--space-md) var(--space-lg);
  border: var(--hairline) var(--chalk);
  border-radius: var(--radius-control);
  background: var(--raised);
  pointer-events: none;
  animation: arrive var(--quick);
  span {
    flex: none;
  }
}

.offline {
  position: sticky;
  top: 0;
  z-index: 1;
  .callout {
    justify-content: center;
    align-items: center;
    padding-block: var(--space-sm);
    border-radius: 0;
  }
}

@media (width < 600px) {
  dialog {
    padding: var(--space-lg);
    h2 {
      font: var(--type-heading);
    }
  }

  .toast {
    width: auto;
  }

  .actions .button {
    flex: 1 1 auto;
  }
}

@media (width < 1024px) {
  html {
    scroll-padding-top: calc(var(--target) + var(--space-xl));
  }

  .offline {
    top: calc(var(--target) + var(--space-lg));
  }

  .sidebar:has([aria-expanded='false']) :is(.menu, .whoami) {
    display: none;
  }
}

@media (width >= 1024px) {
  .shell {
    display: grid;
    grid-template-columns: var(--sidebar) 1fr;
    main {
      padding: var(--space-xl) var(--space-xxl) var(--space-xxl);
    }
  }

  .sidebar {
    height: 100dvh;
    padding: var(--space-xl) var(--space-md) var(--space-sm);
    border-bottom: 0;
    border-inline-end: var(--hairline) var(--line);
  }

  .masthead,
  .whoami {
    padding-inline: var(--space-md);
  }

  .masthead .round {
    display: none;
  }

  .tiles {
    grid-template-columns: repeat(4, 1fr);
  }

  .gate {
    padding-inline: var(--space-xl);
  }
}
