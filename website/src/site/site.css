:root {
  color-scheme: light dark;
}

body {
  max-width: 62rem;
  margin: auto;
  padding: 0 16px 4rem;
  overflow-wrap: anywhere;
}

a {
  color: var(--accent);
}

h1 {
  font-size: 2rem;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

h2 {
  margin: 0 16px 0.4rem;
  color: var(--secondary);
  font-size: 0.77rem;
  font-weight: 400;
  text-transform: uppercase;
}

small,
.footnote {
  color: var(--secondary);
  font-size: 0.85rem;
}

.footnote {
  margin: 0.4rem 16px 0;
}

.subtitle {
  margin-top: 0.3rem;
  color: var(--secondary);
}

.top {
  display: flex;
  flex-wrap: wrap;
  column-gap: 0.3rem;
  padding-block: 0.5rem;

  a {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    min-width: 44px;
    min-height: 44px;
    padding-inline: 0.4rem;
    text-decoration: none;
  }

  .brand {
    margin-right: auto;
    padding: 0;
    color: inherit;
    font-weight: 700;
  }

  /* Beside three links on a phone there is room for the icon alone. */
  @media (width < 32rem) {
    &:has(:nth-child(4)) .brand span {
      position: absolute;
      opacity: 0;
      pointer-events: none;
    }
  }
}

.page,
.home {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.6rem;
  max-width: 38rem;
  margin: 1rem auto 0;

  & > .button {
    justify-self: start;
  }
}

.back {
  display: flex;
  align-items: center;
  gap: 0.4rem;
  width: fit-content;
  min-height: 44px;
  text-decoration: none;
}

.back::before,
:is(a, summary).row::after {
  content: '';
  flex: none;
  width: 0.5rem;
  height: 0.5rem;
  margin-inline: 2px;
  border: solid;
  border-width: 2px 2px 0 0;
  rotate: 45deg;
}

.back::before {
  rotate: -135deg;
}

.card,
.list {
  border-radius: 10px;
  background: var(--cell);
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
  padding: 16px;
}

.list {
  padding-left: 16px;

  .row {
    padding-right: 16px;
  }
}

:is(.list, .lines) > li + li {
  border-top: 1px solid var(--separator);
}

.row {
  display: flex;
  align-items: center;
  gap: 0.6rem;
  min-height: 44px;
  padding-block: 0.5rem;
  color: inherit;
  text-decoration: none;

  & > :first-child {
    flex: 1;
  }

  small {
    display: block;
  }

  &:is(a, summary) {
    cursor: pointer;

    &:active {
      opacity: 0.7;
    }

    &::after {
      color: var(--secondary);
    }
  }

  [open] > &:is(summary)::after {
    rotate: 135deg;
  }
}

.steps {
  display: grid;
  gap: 1rem;
  counter-reset: step;

  li {
    position: relative;
    padding: 0.2rem 0 0 2.5rem;
    color: var(--secondary);
  }

  li::before {
    content: counter(step);
    counter-increment: step;
    position: absolute;
    inset: 0 auto auto 0;
    width: 1.75rem;
    border-radius: 50%;
    background: var(--selected);
    color: var(--accent);
    font-weight: 600;
    line-height: 1.75rem;
    text-align: center;
  }

  strong {
    color: var(--text);
    font-weight: 600;
  }
}

@media (width >= 50rem) {
  .home {
    grid-template: auto 1fr / 1fr 22rem;
    gap: 2rem 4rem;
    align-items: start;
    max-width: none;
    margin-top: 12vh;

    h1 {
      margin-block: 1rem 0.8rem;
      font-size: 3.1rem;
      line-height: 1.05;
    }

    section {
      grid-area: 1 / 2 / span 2;
    }
  }
}
