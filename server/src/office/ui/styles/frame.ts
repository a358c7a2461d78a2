import { css } from './theme';

export const frameStyles = css`
  .frame {
    display: grid;
    grid-template-columns: 15.5rem 1fr;
    min-height: 100vh;
  }
  .side {
    position: sticky;
    top: 0;
    height: 100vh;
    overflow-y: auto;
    display: flex;
    flex-direction: column;
    gap: 1.25rem;
    padding: 1.75rem 1rem 1rem;
    border-right: 1px solid var(--line);
  }
  .side nav {
    flex: 1;
    display: flex;
    flex-direction: column;
    gap: 1rem;
  }
  .side nav ul:last-child {
    margin-top: auto;
  }
  .side nav :is(a, button) {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    width: 100%;
    min-height: 2.75rem;
    padding: 0 0.75rem;
    border: 0;
    border-radius: 8px;
    background: none;
    color: inherit;
    font: inherit;
    font-size: 0.875rem;
    font-weight: 600;
    text-decoration: none;
    cursor: pointer;
  }
  .side nav span:not(.badge) {
    flex: 1;
    overflow: hidden;
    text-align: left;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .side nav :is(a, button):hover {
    background: var(--card);
  }
  .side nav a[aria-current] {
    background: var(--ink);
    color: var(--page);
  }
  .side details {
    display: none;
  }
  .skip:focus {
    position: absolute;
    z-index: 1;
    margin: 0.5rem;
  }

  .brand {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    padding: 0 0.5rem;
    font-size: 1.125rem;
    line-height: 1;
    font-weight: 300;
    letter-spacing: 0.16em;
    text-decoration: none;
  }
  .brand b {
    display: block;
    font-size: 1.4em;
    font-weight: 700;
    letter-spacing: 0.01em;
  }
  .brand img {
    border-radius: 24%;
  }

  main {
    display: flex;
    flex-direction: column;
    gap: 1.5rem;
    width: 100%;
    max-width: 76rem;
    container-type: inline-size;
    margin: 0 auto;
    padding: 2rem 2.5rem 4rem;
  }
  .heading {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 0.75rem 1.5rem;
  }
  .heading > :first-child {
    flex: 1 1 18rem;
  }
  .heading .muted {
    margin-top: 0.25rem;
  }
  .back {
    display: flex;
    align-items: center;
    align-self: start;
    gap: 0.375rem;
    min-height: 2.75rem;
    max-width: 100%;
    margin: -0.75rem 0 -1.25rem;
    color: var(--muted);
    font-size: 0.875rem;
    font-weight: 600;
    text-decoration: none;
  }
  .back span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .back:hover {
    color: var(--ink);
  }
  .entrance {
    max-width: 25rem;
    min-height: 90vh;
    justify-content: center;
    padding: 2rem 1.25rem;
  }
  .entrance .brand {
    padding: 0 0 1rem;
  }
  .entrance .button {
    width: 100%;
    min-height: 3.125rem;
    border-radius: 14px;
  }

  .stack,
  section {
    display: flex;
    flex-direction: column;
    gap: 0.75rem;
  }
  .stack.loose {
    gap: 1.5rem;
  }
  .narrow {
    max-width: 40rem;
  }
  .split,
  .pair {
    display: grid;
    gap: 1.5rem;
    align-items: start;
  }
  .split {
    grid-template-columns: 3fr 2fr;
  }
  .pair {
    grid-template-columns: 1fr 1fr;
  }
  form .pair {
    gap: 1rem;
  }
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.5rem;
  }

  @media (max-width: 70em) {
    .split {
      grid-template-columns: 1fr;
    }
  }
  @media (max-width: 60em) {
    .frame {
      display: block;
    }
    .side {
      position: relative;
      height: auto;
      gap: 0;
      padding: 0.75rem;
      border-right: 0;
      border-bottom: 1px solid var(--line);
    }
    .side .brand {
      align-self: start;
    }
    .side > nav {
      display: none;
    }
    .side details {
      display: block;
    }
    .side details nav {
      margin-top: 1rem;
    }
    .side summary {
      position: absolute;
      top: 0.75rem;
      right: 1.25rem;
    }
    main {
      padding: 1.5rem 1.25rem 3rem;
    }
  }
  @media (max-width: 45em) {
    .pair {
      grid-template-columns: 1fr;
    }
  }
`;
