import { css } from './theme';

export const formStyles = css`
  form {
    display: flex;
    flex-direction: column;
    gap: 1rem;
  }
  fieldset {
    padding: 0;
    border: 0;
  }
  .field {
    display: flex;
    flex-direction: column;
    gap: 0.375rem;
  }
  .field > label:not(.choice),
  legend {
    padding: 0;
    font-size: 0.8125rem;
    font-weight: 700;
  }
  legend {
    margin-bottom: 0.375rem;
  }
  .control {
    width: 100%;
    min-height: 3.125rem;
    padding: 0.75rem 0.875rem;
    border: 1px solid transparent;
    border-radius: 8px;
    background: var(--field);
    color: inherit;
    font: inherit;
    font-size: 1rem;
    text-overflow: ellipsis;
  }
  .control::placeholder {
    color: var(--muted);
  }
  .control:focus-visible {
    outline-offset: -1px;
  }
  .control[aria-invalid] {
    border-color: var(--red);
  }
  textarea {
    resize: vertical;
  }
  .error {
    color: var(--red);
    font-size: 0.8125rem;
    font-weight: 600;
  }

  .choice {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    min-height: 2.75rem;
    padding: 0.5rem 0.875rem;
    border: 1px solid var(--line);
    border-radius: 12px;
    background: var(--card);
    font-size: 0.875rem;
    font-weight: 600;
    cursor: pointer;
  }
  .choice input {
    flex: none;
    width: 1.125rem;
    height: 1.125rem;
    accent-color: var(--green);
  }
  .choice:has(:checked) {
    border-color: var(--green);
    background: var(--green-soft);
  }
  td .choice,
  td .choice:has(:checked) {
    padding: 0;
    border: 0;
    background: none;
    overflow-wrap: anywhere;
  }

  .button,
  ::file-selector-button {
    display: inline-flex;
    flex: none;
    align-items: center;
    justify-content: center;
    gap: 0.5rem;
    max-width: 100%;
    min-height: 2.75rem;
    padding: 0.25rem 1.125rem;
    border: 1px solid var(--ink);
    border-radius: 8px;
    background: var(--ink);
    color: var(--page);
    font: inherit;
    font-size: 0.875rem;
    font-weight: 700;
    text-decoration: none;
    cursor: pointer;
  }
  form > .button {
    align-self: start;
  }
  .button.quiet,
  ::file-selector-button {
    border-color: var(--line);
    background: var(--page);
    color: var(--ink);
  }
  ::file-selector-button {
    margin-right: 0.875rem;
  }
  .button.danger {
    border-color: transparent;
    background: var(--red-soft);
    color: var(--red);
  }
  .button:hover {
    box-shadow: 0 0 0 2px var(--line);
  }
  .button:active {
    opacity: 0.7;
  }

  .search {
    flex-direction: row;
    gap: 0.5rem;
  }
  .search .button {
    align-self: stretch;
  }
  .fold {
    padding: 0;
  }
  .fold summary {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 1rem;
    padding: 0.875rem 1.25rem;
    border-radius: 12px;
    font-weight: 700;
    cursor: pointer;
  }
  .fold[open] summary svg {
    rotate: 180deg;
  }
  .fold > div {
    padding: 0 1.25rem 1.25rem;
  }
  summary::-webkit-details-marker {
    display: none;
  }
`;
