.billing,
.poster .fit,
.reveal .fit {
  justify-content: center;
  text-align: center;
  text-wrap: balance;
}

.scene :is(h1, h2) {
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.12;

  /* Set again so that the spacing follows the fitted size. */
  & > span {
    letter-spacing: -0.02em;
  }
}

/* With or without the clock, these sit in the middle of the screen and do not jump. */
.billing,
.poster {
  height: calc(100vh - 33 * var(--u));
  margin-top: calc(4 * var(--u));
}

.billing {
  font-size: calc(24 * var(--u));
}

.poster {
  display: grid;
  grid-template-columns: 100%;
  gap: calc(2 * var(--u));

  h1 {
    font-size: calc(20 * var(--u));
  }

  &.title {
    grid-template-rows: 2fr 1fr;

    h1 {
      align-items: end;
    }
  }

  &.title:has(.logo) {
    grid-template-rows: 5fr 4fr 3fr;

    h1 {
      align-items: center;
      font-size: calc(15 * var(--u));
    }
  }

  &.break:has(.logo) {
    grid-template-rows: 4fr 3fr;
  }
}

.logo {
  width: 100%;
  height: 100%;
  min-height: 0;
  object-fit: contain;
}

.credits {
  align-items: start;
  color: var(--secondary);
  font-size: calc(5.4 * var(--u));
  line-height: 1.45;

  .hosts {
    color: var(--accent);
    font-weight: 600;
  }
}

.poem {
  justify-content: center;
  margin-block: var(--u);
  font-size: calc(9 * var(--u));
  font-weight: 500;
  line-height: 1.35;
  white-space: pre;

  & > span {
    display: flex;
    gap: 2em;
  }

  & > .breaking {
    white-space: pre-wrap;
  }
}

.reveal {
  --beat: 110ms;

  display: grid;
  grid-template: minmax(0, 1fr) auto auto / 100%;
  gap: 3cqh;

  h1 {
    font-size: calc(13 * var(--u));
  }
}

.marks {
  --tile: min(100cqw / var(--jurors), 34cqh);

  display: flex;
  justify-content: center;
  font-size: calc(var(--tile) * 0.36);
  font-weight: 600;

  li {
    display: grid;
    place-content: center;
    width: calc(var(--tile) * 0.92);
    height: calc(var(--tile) * 0.68);
    margin-inline: calc(var(--tile) * 0.04);
    border-radius: 0.3em;
    background: var(--pill);
    animation: rise 220ms var(--ease) calc(var(--juror) * var(--beat)) backwards;

    &:has(s) {
      background: var(--cell);
      color: var(--secondary);
      font-weight: 400;
    }
  }

  /* Slanted, so that the back row can still read the mark under it. */
  s {
    position: relative;
    text-decoration: none;

    &::after {
      content: '';
      position: absolute;
      inset: 50% -6% auto;
      border-top: 0.06em solid var(--danger);
      rotate: -20deg;
    }
  }
}

.outcome {
  text-align: center;
  animation: rise 220ms var(--ease) calc(var(--jurors) * var(--beat)) backwards;

  output {
    display: block;
    color: var(--accent);
    font-size: min(34cqh, 26cqw);
    font-weight: 700;
    letter-spacing: -0.02em;
    line-height: 1.1;
  }
}

.workings {
  display: flex;
  justify-content: center;
  gap: 1em;
  height: 1.4em;
  color: var(--secondary);
  font-size: calc(4.2 * var(--u));
  white-space: nowrap;
}

.deduction {
  color: var(--danger);
  font-weight: 600;
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 calc(2 * var(--u));
  }
}
