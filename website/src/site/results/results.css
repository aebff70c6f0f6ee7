.results .page {
  max-width: none;
}

.sheet {
  overflow-x: auto;
  padding-inline: 0.5rem;
  border-radius: 10px;
  background: var(--cell);
  font-size: 0.88rem;

  table {
    width: 100%;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
  }

  th,
  td {
    padding: 0.55em;
    overflow-wrap: normal;
    text-align: right;
  }

  th {
    color: var(--secondary);
    font-size: 0.87em;
    font-weight: 400;
    white-space: nowrap;
  }

  td {
    border-top: 1px solid var(--separator);
  }

  .words {
    min-width: 7em;
    padding-left: 0.8rem;
    overflow-wrap: anywhere;
    text-align: left;
  }

  td.total,
  bdi {
    font-weight: 600;
  }

  s {
    color: var(--secondary);
  }
}

@media print {
  html:root {
    color-scheme: light;
    background: none;
    font-size: 10pt;
  }

  html body {
    max-width: none;
    padding: 0;
  }

  body :is(.top, .back, .actions) {
    display: none;
  }

  .results h2 {
    margin-inline: 0;
    color: inherit;
    font-weight: 700;
    font-size: 1rem;
    break-after: avoid;
  }

  .sheet {
    overflow: visible;
    padding: 0;

    tr {
      break-inside: avoid;
    }

    th,
    td {
      padding: 0.4em 0.3em;
      white-space: normal;
    }
  }
}
