/* Each page picks a side with its color-scheme: the projector is always dark, the rest follows the system. */
:root {
  --canvas: light-dark(#f2f2f7, #000);
  --cell: light-dark(#fff, #1c1c1e);
  --pill: light-dark(#e5e5ea, #2c2c2e);
  --separator: light-dark(#c6c6c8, #38383a);
  --text: light-dark(#000, #fff);
  --secondary: light-dark(#636366, #aeaeb2);
  --accent: light-dark(#0060d0, #5aabff);
  --accent-fill: light-dark(#0060d0, #0a6cdb);
  --selected: light-dark(#0060d01f, #5aabff33);
  --danger: light-dark(#c4161c, #ff6961);
  --undecided: light-dark(#fc0, #ffd60a);
  --ease: cubic-bezier(0.33, 0, 0.2, 1);

  background: var(--canvas);
  color: var(--text);
  font:
    106.25% / 1.35 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Inter,
    system-ui,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0.4rem 1.1rem;
  border: 0;
  border-radius: 10px;
  background: var(--pill);
  color: var(--text);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;

  &.primary {
    background: var(--accent-fill);
    color: #fff;
  }

  &:active {
    opacity: 0.7;
  }

  &:disabled {
    background: var(--pill);
    color: var(--secondary);
    cursor: default;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
