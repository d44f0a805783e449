.placements {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1.5rem;
  padding: 0.5rem 0 1rem;
  font-weight: 700;
  list-style: none;
}

.placements:empty {
  display: none;
}

.rounds {
  display: flex;
  gap: 1rem;
  margin-bottom: 1rem;
  overflow-x: auto;
}

.rounds section {
  display: flex;
  flex: 1 0 13rem;
  flex-direction: column;
  gap: 0.6rem;
}

.rounds h3 {
  color: var(--text-muted);
  font-size: 0.7rem;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.match {
  margin-block: auto;
  padding: 0 0.75rem;
  border: 1px solid var(--border);
  border-radius: 0.9rem;
  background: var(--surface);
  break-inside: avoid;
}

.match p {
  display: flex;
  align-items: baseline;
  gap: 0.5rem;
  padding: 0.6rem 0;
  color: var(--text-muted);
}

.match p + p {
  border-top: 1px solid var(--border);
}

.match span {
  flex: 1;
}

.match .winner {
  color: var(--text);
  font-weight: 700;
}

.match .winner b {
  color: var(--accent-text);
}

@media print {
  .rounds section {
    flex-basis: 0;
  }
}
