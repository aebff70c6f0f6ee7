fieldset {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.9rem;
  min-width: 0;
  padding: 0;
  border: 0;
}

input:not([type='checkbox'], [type='file']),
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 0.5rem 0.7rem;
  border: 1px solid #8e8e93;
  border-radius: 10px;
  background: var(--cell);
  resize: vertical;

  &[aria-invalid='true'] {
    border-color: var(--danger);
  }
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 0.25rem;

  label {
    font-size: 0.88rem;
    font-weight: 600;
  }

  small:empty {
    display: none;
  }
}

main [role='alert'] {
  color: var(--danger);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.7rem;

  [role='status'] {
    color: var(--secondary);
    font-size: 0.88rem;
  }
}

.button {
  &.destructive {
    color: var(--danger);
  }

  &.plain {
    width: 100%;
    margin-top: 0.4rem;
    background: none;
    color: var(--accent);
    font-weight: 400;
  }

  &[aria-busy='true'] {
    opacity: 0.7;
    cursor: progress;
  }

  [type='file'] {
    position: absolute;
    width: 1px;
    opacity: 0;
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}

.pairs {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 0.9rem;
}

.row select {
  width: 45%;
}

.sections {
  padding-bottom: 0.8rem;

  label {
    display: flex;
    gap: 0.7rem;
    min-height: 44px;
    padding-block: 0.5rem;
    white-space: pre-wrap;
    cursor: pointer;
  }

  input {
    flex: none;
    width: 24px;
    height: 24px;
    accent-color: var(--accent-fill);
  }

  input:not(:checked) + span {
    color: var(--secondary);
  }
}

.logo {
  width: 100%;
  height: 10rem;
  padding: 1rem;
  border-radius: 10px;
  background: #000;
  object-fit: contain;
}
