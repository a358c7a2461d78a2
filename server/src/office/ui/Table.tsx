import type { ComponentChildren } from 'preact';
import { useView } from '../desk';
import { Empty } from './parts';

export function Pager({ next }: { next?: string | null }) {
  const { path, query } = useView();
  if (!next && !query.has('cursor')) return null;
  const filters = [...query].filter(([name]) => name !== 'cursor');
  const link = (label: string, ...cursor: string[][]) => (
    <a className="button quiet" href={`${path}?${new URLSearchParams([...filters, ...cursor])}`}>
      {label}
    </a>
  );
  return (
    <nav className="row" aria-label="Pages">
      {query.has('cursor') && link('First page')}
      {next && link('Next page', ['cursor', next])}
    </nav>
  );
}

interface TableProps<Item> {
  items: Item[];
  /** The cursor of the next page, for a list that has pages. */
  next?: string | null;
  /** By heading. A column of buttons goes under "Actions", which only a screen reader announces. */
  columns: Record<string, false | ((item: Item) => ComponentChildren)>;
  /** The headings of columns that are set to the right. */
  figures?: string[];
  empty?: string;
}

/** On a narrow screen each row becomes a card. */
export function Table<Item>({ items, next, columns, figures = [], empty }: TableProps<Item>) {
  const cells = Object.entries(columns).flatMap(([heading, show]) => {
    const label = heading === 'Actions' ? '' : heading;
    return show ? { heading, show, label, className: !label || figures.includes(heading) ? 'figure' : undefined } : [];
  });
  return (
    <>
      {items.length === 0 ? (
        <Empty>{empty}</Empty>
      ) : (
        <table>
          <thead>
            <tr>
              {cells.map(({ heading, label, className }) => (
                <th key={heading} scope="col" className={className}>
                  {label || <span className="unseen">{heading}</span>}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {items.map((item, index) => (
              <tr key={index}>
                {cells.map(({ heading, show, label, className }) => (
                  <td key={heading} className={className} data-label={label}>
                    <div>{show(item)}</div>
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      )}
      {next !== undefined && <Pager next={next} />}
    </>
  );
}
