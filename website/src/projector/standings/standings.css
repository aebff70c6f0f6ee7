.standings {
  --gutter: 3.5vw;

  display: flex;
  flex-direction: column;
  gap: var(--u);
}

.heading {
  display: flex;
  flex: none;
  gap: var(--gutter);
  height: 1.25em;
  font-size: calc(7.5 * var(--u));

  h1 {
    flex: 1;
    font-size: inherit;
  }

  p {
    align-self: center;
    color: var(--secondary);
    font-size: calc(3.6 * var(--u));
  }

  .winners + & {
    color: var(--secondary);
    font-size: calc(3.8 * var(--u));
  }
}

/* The deeper the list below, the less room the winners take. */
.winners {
  display: grid;
  flex: none;
  grid-template: auto minmax(0, 1fr) / 100%;
  height: clamp(23cqh, 50cqh - var(--depth) * 2.6cqh, 42cqh);
  text-align: center;
  animation: rise 600ms var(--ease);

  p {
    color: var(--accent);
    font-size: calc(4.6 * var(--u));
    font-weight: 700;
    letter-spacing: 0.18em;
    text-transform: uppercase;
  }

  h2 {
    justify-content: center;
    font-size: calc(21 * var(--u));
    text-wrap: balance;
  }

  .and {
    color: var(--accent);
    font-weight: 300;
  }
}

.board {
  position: relative;
  flex: 1;
  container-type: size;
  animation: appear 180ms;
}

.row {
  --width: calc((100cqw - (var(--columns) - 1) * var(--gutter)) / var(--columns));
  --height: min(100cqh / var(--depth), 15 * var(--u));

  position: absolute;
  display: flex;
  gap: 0.35em;
  width: var(--width);
  height: var(--height);
  padding: 0 0.25em;
  border-bottom: 1px solid var(--separator);
  font-size: min(var(--height) / 1.5, 100cqw / var(--columns) / var(--width-em), 8 * var(--u));
  font-weight: 600;
  line-height: 1.15;

  &.group .fit {
    flex: 1;
    color: var(--accent);
  }

  &:is(.calibration, .withdrawn) {
    color: var(--secondary);
    font-weight: 400;
  }

  &.undecided {
    background: color-mix(in srgb, var(--undecided) 13%, transparent);
  }

  &.winner {
    background: var(--selected);
  }

  &.cut-above::before,
  &.cut-below::after {
    content: '';
    position: absolute;
    inset-inline: 0;
    border-top: max(2px, 0.08em) dashed var(--danger);
  }

  &.cut-above::before {
    top: -1px;
  }

  &.cut-below::after {
    bottom: -1px;
  }
}

.place,
.total {
  flex: none;
  align-self: center;
}

.place {
  min-width: 2ch;
  margin-right: 0.15em;
  color: var(--secondary);
  font-weight: 600;
  text-align: right;
}

.total {
  min-width: 3.6ch;
  text-align: right;
}

.name {
  flex: 1;
  margin-block: 0.08em;
  text-align: left;
}

.remarks {
  flex: 0 0 6.6em;
  justify-content: end;
  color: var(--secondary);

  /* They grow into the width that the names leave over. */
  font-size: clamp(0.52em, 0.52em + (var(--width) - var(--width-em) * 1em) / 12, 0.7em);
  font-weight: 500;
  text-align: right;

  & > span {
    display: grid;
    justify-items: end;
  }
}

.tag {
  font-weight: 600;

  &.advances {
    color: var(--accent);
  }

  &.undecided {
    padding: 0.2em 0.45em;
    border-radius: 0.3em;
    background: var(--undecided);
    color: #000;
  }
}
