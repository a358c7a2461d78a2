export const css = String.raw;

const fontFaces = Object.entries({ Light: 300, Regular: 400, SemiBold: 600, Bold: 700 }).map(
  ([name, weight]) => css`
    @font-face {
      font-family: Inter;
      font-weight: ${weight};
      font-display: swap;
      src: url('fonts/Inter-${name}.ttf');
    }
  `,
);

/** The app's colours and type. */
export const theme =
  fontFaces.join('') +
  css`
    :root {
      color-scheme: light dark;
      --page: #fff;
      --ink: #000;
      --muted: #666;
      --faint: #a0b0b9;
      --card: #f0f4f8;
      --line: #d0d8dc;
      --field: #ebebeb;
      --track: #e0e7eb;
      --accent: #32bcad;
      --accent-text: #0b756a;
      --on-accent: #000;
      --hero: #000;
      --on-hero: #fff;
      --hero-muted: #b4c2c9;
      --hero-track: #fff3;
      --green: #154a22;
      --green-soft: #e8f8ee;
      --blue: #1462b0;
      --blue-soft: #e3f2fd;
      --amber: #a84300;
      --amber-soft: #fff4e5;
      --red: #c62828;
      --red-soft: #ffebee;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --page: #0b0d0e;
        --ink: #f4f6f7;
        --muted: #a3adb3;
        --faint: #66757e;
        --card: #171b1e;
        --line: #2e363b;
        --field: #23282c;
        --track: #252c31;
        --accent-text: #5ad6c8;
        --hero: #14302d;
        --green: #8fe0a8;
        --green-soft: #12291a;
        --blue: #8ec5fa;
        --blue-soft: #10263b;
        --amber: #ffbe7a;
        --amber-soft: #33220e;
        --red: #ff9e9e;
        --red-soft: #381718;
      }
    }
    .plain {
      --tone: var(--ink);
      --tone-soft: var(--track);
    }
    .teal {
      --tone: var(--on-accent);
      --tone-soft: var(--accent);
    }
    .green {
      --tone: var(--green);
      --tone-soft: var(--green-soft);
    }
    .blue {
      --tone: var(--blue);
      --tone-soft: var(--blue-soft);
    }
    .amber {
      --tone: var(--amber);
      --tone-soft: var(--amber-soft);
    }
    .red {
      --tone: var(--red);
      --tone-soft: var(--red-soft);
    }

    * {
      box-sizing: border-box;
      margin: 0;
      min-width: 0;
    }
    [hidden] {
      display: none;
    }
    body {
      background: var(--page);
      color: var(--ink);
      font:
        0.9375rem/1.45 Inter,
        system-ui,
        sans-serif;
      overflow-wrap: break-word;
    }
    h1 {
      font-size: 1.625rem;
      line-height: 1.2;
      letter-spacing: -0.01em;
    }
    h2 {
      font-size: 1.125rem;
      line-height: 1.3;
    }
    small {
      display: block;
      color: var(--muted);
      font-size: 0.8125rem;
      font-weight: 400;
    }
    code {
      white-space: nowrap;
    }
    a {
      color: inherit;
      text-decoration-color: var(--faint);
      text-underline-offset: 0.2em;
    }
    a:hover {
      text-decoration-color: currentColor;
    }
    ul,
    ol {
      padding: 0;
      list-style: none;
    }
    .icon {
      flex: none;
      width: 1.25rem;
      height: 1.25rem;
      fill: none;
      stroke: currentColor;
      stroke-width: 1.7;
      stroke-linecap: round;
      stroke-linejoin: round;
    }
    :focus-visible {
      outline: 2px solid var(--accent-text);
      outline-offset: 2px;
    }
    .muted {
      color: var(--muted);
      font-size: 0.875rem;
    }
    .written {
      white-space: pre-wrap;
      overflow-wrap: anywhere;
    }
    .whole {
      white-space: nowrap;
    }
    .unseen:not(:focus) {
      position: absolute;
      width: 1px;
      height: 1px;
      overflow: hidden;
      clip-path: inset(50%);
      white-space: nowrap;
    }
  `;
