table {
  width: 100%;
  border: 1px solid var(--border);
  border-radius: 1.25rem;
  border-spacing: 0;
  background: var(--surface);
}

tr {
  break-inside: avoid;
}

th,
td {
  padding: 0.45rem 0.6rem;
  text-align: left;
}

td,
thead th {
  white-space: nowrap;
}

thead th {
  padding-block: 0.7rem;
  color: var(--text-muted);
  font-size: 0.7rem;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

tbody th,
tbody td {
  border-top: 1px solid var(--border);
}

tbody th {
  width: 100%;
}

tbody small {
  display: block;
}

tbody small span + span::before {
  color: var(--text-muted);
  content: '· ';
}

.rank {
  text-align: center;
}

.series,
.inner-tens,
.total {
  text-align: right;
}

.inner-tens {
  color: var(--text-muted);
}

.total {
  padding-right: 1rem;
}

td.total {
  font-size: 1.25rem;
  font-weight: 700;
}

.lane {
  padding-left: 1rem;
}

td.lane {
  color: var(--accent-text);
  font-weight: 700;
}

.tie {
  color: var(--info);
}

.code {
  color: var(--warning);
  font-size: 0.75rem;
}

.medal {
  display: inline-grid;
  place-items: center;
  min-width: 1.75rem;
  height: 1.75rem;
  border-radius: 1rem;
  color: var(--text-muted);
  font-size: 0.9rem;
  font-weight: 700;
}

.rank-1 {
  background: var(--accent);
  color: #000;
}

.rank-2 {
  background: #cfd4dc;
  color: #000;
}

.rank-3 {
  background: #e0a070;
  color: #000;
}

/* On a phone the series wrap to a line under the name. */
@media screen and (max-width: 720px) {
  .results thead,
  .results td.series:empty {
    display: none;
  }

  .results tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    column-gap: 0.25rem;
    padding: 0.65rem 0.85rem;
  }

  .results tr + tr {
    border-top: 1px solid var(--border);
  }

  .results tr::after {
    order: 1;
    width: 100%;
    content: '';
  }

  .results tbody :is(th, td) {
    padding: 0;
    border: 0;
  }

  .results tbody th {
    flex: 1;
    margin-left: 0.4rem;
  }

  .results .inner-tens {
    margin-right: 0.4rem;
    font-size: 0.8rem;
  }

  .results tbody td.series {
    order: 2;
    width: calc((100% - 1.3rem) / 6);
    margin-top: 0.4rem;
    padding: 0.2rem 0;
    border-radius: 0.375rem;
    background: var(--surface-muted);
    font-size: 0.78rem;
    text-align: center;
  }
}

/* One line per athlete puts more of them on a TV. */
@media screen and (min-width: 1200px) {
  .results tbody small {
    display: inline;
    margin-left: 0.5rem;
  }
}
