:root {
  color-scheme: dark;
  overflow: hidden;

  /* All sizes are in hundredths of the height of the largest 4:3 picture that fits the screen. */
  --u: min(1vh, 0.75vw);
  --margin: calc(5 * var(--u));
}

.stage {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: calc(3 * var(--u)) var(--margin) calc(4 * var(--u));
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
  cursor: none;
  user-select: none;

  &:has(~ [data-attended]) {
    cursor: default;
  }

  & > header {
    display: grid;
    flex: none;
    grid-template-columns: 1fr 1fr;
    gap: var(--margin);
    height: calc(7 * var(--u));
    color: var(--secondary);
    font-size: calc(4.2 * var(--u));

    h1 {
      font: inherit;
    }
  }
}

.trailing {
  justify-content: end;
  text-align: right;
}

.scene {
  display: grid;
  flex: 1;
  grid-template: 100% / 100%;
  min-height: 0;
  container-type: size;
  animation: appear 180ms;
}

.fit {
  display: flex;
  align-items: center;
  min-width: 0;
  contain: size layout;
  font-variant-numeric: normal;

  & > span {
    min-width: 0;
  }

  & > .breaking {
    overflow-wrap: anywhere;
  }
}

.clock {
  flex: none;
  height: 1em;
  contain: size layout;
  font-size: calc(15 * var(--u));
  font-weight: 300;
  line-height: 1;
  text-align: right;

  &.overtime {
    color: var(--danger);
    font-weight: 500;
  }

  .results & {
    margin-top: var(--u);
    font-size: calc(8 * var(--u));
  }
}

.offline {
  position: fixed;
  bottom: var(--u);
  left: var(--margin);
  color: var(--secondary);
  font-size: calc(1.7 * var(--u));

  &::before {
    content: '○ ' / '';
    color: var(--undecided);
  }
}

.controls {
  position: fixed;
  inset: auto 16px 16px;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  opacity: 0;
  cursor: none;
  transition: opacity 180ms;

  &[data-attended] {
    opacity: 1;
    cursor: default;
  }

  &:not([data-attended]) .button {
    cursor: inherit;
  }

  p {
    padding: 0.6rem 1rem;
    border-radius: 10px;
    background: var(--cell);
  }
}

.notice {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 0.5rem;
  min-height: 100vh;
  padding: 16px;
  text-align: center;

  p,
  label {
    color: var(--secondary);
  }

  form {
    display: grid;
    gap: 0.7rem;
    width: 18rem;
    margin-top: 1.5rem;
  }

  input {
    width: 100%;
    padding: 0.2em 0 0.2em 0.4em;
    border: 0;
    border-radius: 10px;
    background: var(--cell);
    font-size: 3rem;
    font-variant-numeric: tabular-nums;
    letter-spacing: 0.4em;
    text-align: center;
  }

  [role='alert'] {
    min-height: 4.1em;
    color: var(--danger);
    font-variant-numeric: tabular-nums;
  }
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
