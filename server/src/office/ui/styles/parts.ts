import { css } from './theme';

export const partStyles = css`
  .card,
  .panel {
    padding: 1.25rem;
    border: 1px solid var(--line);
    border-radius: 12px;
  }
  .card {
    background: var(--card);
  }
  .empty {
    padding: 2.5rem 1.25rem;
    border: 1px dashed var(--faint);
    border-radius: 12px;
    color: var(--muted);
    text-align: center;
    text-wrap: balance;
  }
  .badge {
    display: inline-block;
    flex: none;
    padding: 0.1875rem 0.5rem;
    border-radius: 6px;
    background: var(--tone-soft);
    color: var(--tone);
    font-size: 0.6875rem;
    font-weight: 700;
    white-space: nowrap;
    vertical-align: 0.1em;
  }
  .alert {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    min-height: 3.25rem;
    padding: 0.75rem 1rem;
    border: 1px solid color-mix(in srgb, var(--tone) 20%, transparent);
    border-radius: 12px;
    background: var(--tone-soft);
    color: var(--tone);
    text-decoration: none;
  }
  .alert > span {
    flex: 1;
  }
  .alert > b {
    flex: none;
  }
  a.alert:hover {
    border-color: var(--tone);
  }
  .gain {
    color: var(--accent-text);
  }

  .hero {
    display: flex;
    flex-direction: column;
    gap: 0.25rem;
    padding: 1.5rem;
    border-radius: 16px;
    background: var(--hero);
    color: var(--hero-muted);
    font-size: 0.875rem;
  }
  .hero strong {
    color: var(--on-hero);
    font-size: 2.25rem;
    line-height: 1.15;
  }
  .meter {
    height: 0.5rem;
    margin: 0.625rem 0 0.375rem;
    border-radius: 4px;
    background: var(--hero-track);
  }
  .meter div {
    height: 100%;
    border-radius: inherit;
    background: var(--accent);
  }
  .tiles {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
    gap: 0.75rem;
  }
  .tiles .card {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    padding: 0.875rem 1rem;
  }
  .tiles dd {
    font-size: 1.5rem;
    font-weight: 700;
  }

  .chart {
    display: flex;
    gap: 0.25rem;
    padding-inline: 0.75rem;
  }
  .chart li {
    flex: 1;
    display: flex;
    flex-direction: column-reverse;
    align-items: center;
    gap: 0.375rem;
    color: var(--muted);
    font-size: 0.75rem;
    white-space: nowrap;
  }
  .chart .bar {
    display: flex;
    align-items: end;
    width: min(2rem, 70%);
    height: 8.5rem;
    border-radius: 6px;
    background: var(--track);
  }
  .chart .bar div {
    width: 100%;
    border-radius: inherit;
    background: var(--faint);
  }
  .chart li:last-child {
    color: var(--ink);
    font-weight: 700;
  }
  .chart li:last-child .bar div {
    background: var(--ink);
  }

  .facts {
    display: grid;
    grid-template-columns: fit-content(40%) 1fr;
    gap: 0.625rem 1.5rem;
    align-items: baseline;
  }
  .person {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    overflow-wrap: anywhere;
  }
  .person > :nth-child(2) {
    flex: 1;
  }
  .person div > a {
    font-weight: 700;
  }
  .avatar {
    flex: none;
    display: grid;
    place-items: center;
    width: 2.5rem;
    height: 2.5rem;
    border-radius: 50%;
    background: var(--tone-soft, var(--ink));
    color: var(--tone, var(--page));
    font-size: 0.8125rem;
    font-weight: 700;
  }
  .card.person {
    flex-wrap: wrap;
    padding: 0.875rem 1rem;
  }
  .card.person > :nth-child(2) {
    flex-basis: 10rem;
  }

  .tabs {
    display: flex;
    flex-wrap: wrap;
    align-self: start;
    gap: 0.125rem;
    padding: 0.1875rem;
    border-radius: 11px;
    background: var(--card);
  }
  .tabs a {
    display: grid;
    place-items: center;
    min-height: 2.75rem;
    padding: 0 1rem;
    border-radius: 8px;
    font-size: 0.875rem;
    font-weight: 600;
    text-decoration: none;
  }
  .chips {
    gap: 0.5rem;
    margin-block: -0.5rem;
    padding: 0;
    background: none;
  }
  .chips a {
    border: 1px solid var(--line);
    border-radius: 1.375rem;
    background: var(--card);
  }
  .tabs a:hover {
    background: var(--track);
  }
  .tabs a[aria-current] {
    background: var(--ink);
    color: var(--page);
  }

  table {
    width: 100%;
    border: 1px solid var(--line);
    border-radius: 12px;
    border-spacing: 0;
    overflow: hidden;
    font-size: 0.875rem;
  }
  th {
    padding: 0.625rem 1rem;
    background: var(--card);
    color: var(--muted);
    font-size: 0.8125rem;
    font-weight: 600;
    text-align: left;
  }
  td {
    padding: 0.75rem 1rem;
    border-top: 1px solid var(--line);
  }
  td:first-child > div > a {
    font-weight: 700;
  }
  .figure {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  td.figure {
    white-space: nowrap;
  }
  .figure .row {
    flex-wrap: nowrap;
    justify-content: end;
  }

  /* A long word breaks before it widens its column past these. */
  @container (width > 42rem) {
    td:not(.figure) {
      max-width: 34cqw;
    }
    td:not(.figure, :first-child, :has(.whole, .badge, .person)) {
      max-width: 18cqw;
    }
  }
  @container (width < 56rem) {
    .figure .row {
      flex-wrap: wrap;
    }
    th,
    td {
      padding-inline: 0.625rem;
    }
  }
  @container (width <= 42rem) {
    .tabs a {
      flex: auto;
      padding-inline: 0.625rem;
    }
    .card,
    .panel {
      padding: 1rem;
    }
    .card.chart {
      padding-inline: 0.375rem;
    }
    table,
    tbody,
    tr {
      display: block;
    }
    thead,
    td:has(> :empty) {
      display: none;
    }
    tr {
      padding: 0.75rem 1rem;
    }
    tr + tr {
      border-top: 1px solid var(--line);
    }
    td {
      display: flex;
      justify-content: space-between;
      gap: 1rem;
      padding: 0.25rem 0;
      border: 0;
      text-align: right;
    }
    td:first-child {
      text-align: left;
    }
    td + td::before {
      content: attr(data-label);
      flex: none;
      color: var(--muted);
    }
  }
`;
