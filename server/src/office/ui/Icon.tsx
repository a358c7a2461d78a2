const ring = 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0';

const outlines = {
  home: 'M3 11.5 12 3l9 8.5M5.5 9.5V21H10v-6.5h4V21h4.5V9.5',
  people:
    'M5.5 8a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0M2.5 20c.5-7 12.5-7 13 0zM15.5 4.7a3.5 3.5 0 0 1 0 6.6M18 15c2 .8 3.3 2.5 3.5 5H19',
  school: 'M2 9l10-5 10 5-10 5zM6 11.5V17l6 3 6-3v-5.5M22 9v7',
  swap: 'M4 8h15m-4-4 4 4-4 4M20 16H5m4-4-4 4 4 4',
  card: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM3 10h18M7 15h3',
  calendar: 'M6 5h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8 3v4m8-4v4',
  flag: 'M5 21V4c5-2.5 9 2.5 14 0v10c-5 2.5-9-2.5-14 0',
  mail: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM6.5 9l5.5 4 5.5-4',
  chart: 'M4 20v-7h4v7zM10 20V4h4v16zM16 20V9h4v11z',
  tag: 'M13 3h8v8L11 21l-8-8zM17 7h.01',
  list: 'M9 6h11M9 12h11M9 18h11M4 6h1M4 12h1M4 18h1',
  options: 'M3 7h10m4 0h4M3 17h4m4 0h10M13 7a2 2 0 1 0 4 0a2 2 0 1 0-4 0M7 17a2 2 0 1 0 4 0a2 2 0 1 0-4 0',
  person: 'M8 7.5a4 4 0 1 0 8 0a4 4 0 1 0-8 0M4.5 21c.5-8.5 14.5-8.5 15 0z',
  exit: 'M14 8V5H4v14h10v-3M9 12h12m-3-3 3 3-3 3',
  back: 'M20 12H5m6-6-6 6 6 6',
  down: 'm6 9 6 6 6-6',
  download: 'M12 4v11m-4-4 4 4 4-4M5 20h14',
  tick: 'm5 12.5 4.5 4.5L19 7.5',
  done: `${ring}M8 12.5l3 3 5-6.5`,
  info: `${ring}M12 11v5.5M12 7.5h.01`,
  warning: 'M12 3.5 22 20H2zM12 10v4.5M12 17.2h.01',
};
export type IconName = keyof typeof outlines;

export const Icon = ({ name }: { name: IconName }) => (
  <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d={outlines[name]} />
  </svg>
);
