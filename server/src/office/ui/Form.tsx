import { randomUUID } from 'node:crypto';
import { limits } from '@chalkhour/contract';
import { createContext } from 'preact';
import { useView, type View } from '../desk';
import { Icon } from './Icon';
import type { Parent } from './parts';

/** Set inside the form that has just been refused. */
export const RefusedContext = createContext<View['refused']>(undefined);

interface FormProps extends Parent {
  /** The name of one of the page's actions. */
  name: string;
  /** The page whose action it is, if not this one. */
  page?: string;
  hidden?: Record<string, string>;
  takesFile?: boolean;
}

export function Form({ name, page, hidden, takesFile, children }: FormProps) {
  const { path, query, csrf, refused } = useView();
  return (
    <form
      method="post"
      action={`${page ?? path}/${name}${!page && query.size > 0 ? `?${query}` : ''}`}
      encType={takesFile ? 'multipart/form-data' : undefined}
    >
      {Object.entries({ csrf, key: randomUUID(), ...hidden }).map(([field, value]) => (
        <input key={field} type="hidden" name={field} value={value} />
      ))}
      <RefusedContext.Provider value={refused?.form === name ? refused : undefined}>{children}</RefusedContext.Provider>
    </form>
  );
}

export const Submit = ({ look, children }: Parent & { look?: 'quiet' | 'danger' }) => (
  <button className={look ? `button ${look}` : 'button'}>{children}</button>
);

export const Fold = ({ title, about, open, children }: Parent & { title: string; about?: string; open?: boolean }) => (
  <details className="panel fold" open={open}>
    <summary>
      <span>
        {title}
        {about && <small>{about}</small>}
      </span>
      <Icon name="down" />
    </summary>
    <div className="stack">{children}</div>
  </details>
);

/** A form that is seldom needed, shut until it is asked for or has been refused. */
export const FoldedForm = ({ title, open, ...form }: FormProps & { title: string; open?: boolean }) => (
  <Fold title={title} open={useView().refused?.form === form.name || open}>
    <Form {...form} />
  </Fold>
);

export const Search = ({ label, value }: { label: string; value: string }) => (
  <form className="search" role="search" action={useView().path}>
    <input
      className="control"
      type="search"
      name="q"
      value={value}
      maxLength={limits.email}
      aria-label={label}
      placeholder={label}
    />
    <Submit>Search</Submit>
  </form>
);
