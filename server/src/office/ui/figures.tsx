import { briefFigure, figure, shortMonth } from './wording';

const percent = (part: number, whole: number) => `${whole > 0 ? Math.ceil((100 * Math.max(0, part)) / whole) : 0}%`;

interface HeroProps {
  label: string;
  value: string;
  bar?: { part: number; whole: number };
  foot: string;
}

export const Hero = ({ label, value, bar, foot }: HeroProps) => (
  <div className="hero">
    <span>{label}</span>
    <strong>{value}</strong>
    {bar && (
      <div className="meter">
        <div style={{ width: percent(bar.part, bar.whole) }} />
      </div>
    )}
    <span className="written">{foot}</span>
  </div>
);

export const Tiles = ({ of }: { of: Record<string, string> }) => (
  <dl className="tiles">
    {Object.entries(of).map(([label, value]) => (
      <div key={label} className="card">
        <dt className="muted">{label}</dt>
        <dd>{value}</dd>
      </div>
    ))}
  </dl>
);

export const CHART_MONTHS = 6;

interface ChartProps {
  /** Oldest first, ending with the present month. */
  bars: { month: string; value: number }[];
  spell?: (value: number) => string;
}

export function MonthChart({ bars, spell = briefFigure }: ChartProps) {
  const tallest = Math.max(...bars.map(({ value }) => value));
  return (
    <ol className="card chart">
      {bars.map(({ month, value }) => (
        <li key={month}>
          <span>{shortMonth(month)}</span>
          <div className="bar">
            <div style={{ height: percent(value, tallest) }} />
          </div>
          <span>{spell(value)}</span>
        </li>
      ))}
    </ol>
  );
}

/** What suspending a tutor or removing a link would undo. */
export const Undone = ({ lessons, credits, series }: Record<'lessons' | 'credits' | 'series', number>) => (
  <Tiles
    of={{
      'Lessons to cancel': figure(lessons),
      'Credits to release': figure(credits),
      'Weekly series to end': figure(series),
    }}
  />
);
