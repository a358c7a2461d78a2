import type { Session } from '../access/sessions';
import { useView } from '../desk';
import { to } from '../links';
import type { Shown } from '../routes';
import type { Waiting } from '../today/waiting';
import { ASSETS, stylesheetUrl } from './assets';
import { Icon } from './Icon';
import { Menu } from './Menu';
import { Alert, type Parent } from './parts';

const Document = ({ title, children }: Parent & { title: string }) => (
  <html lang="en-GB">
    <head>
      <meta charSet="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="robots" content="noindex" />
      <title>{title}</title>
      <link rel="icon" href={`${ASSETS}/favicon.png`} />
      <link rel="stylesheet" href={stylesheetUrl} />
    </head>
    <body>{children}</body>
  </html>
);

const Brand = () => (
  <a className="brand" href={to.today}>
    <img src={`${ASSETS}/logo.png`} alt="" width={44} height={44} />
    <span>
      CHALK<b>HOUR</b>
    </span>
  </a>
);

function RefusalAlert() {
  const refusal = useView().refused?.refusal;
  return refusal ? (
    <Alert tone="red" role="alert">
      {refusal.message}
    </Alert>
  ) : null;
}

/** The frame of a page that needs nobody to be signed in. */
export const Entrance = ({ title, children }: Parent & { title: string }) => (
  <Document title={`${title} · Chalkhour`}>
    <main className="entrance">
      <Brand />
      <h1>{title}</h1>
      <RefusalAlert />
      {children}
    </main>
  </Document>
);

type LayoutProps = Shown & { session: Session; waiting: Waiting };

export function Layout({ session, waiting, title, about, back, actions, body }: LayoutProps) {
  const menu = () => <Menu admin={session.admin} waiting={waiting} />;
  return (
    <Document title={`${title} · ${session.agency.name}`}>
      <a className="button skip unseen" href="#page">
        Skip to the page
      </a>
      <div className="frame">
        <header className="side">
          <Brand />
          {/* Without a script, a narrow screen needs a menu of its own to fold away. */}
          {menu()}
          <details>
            <summary className="button quiet">Menu</summary>
            {menu()}
          </details>
        </header>
        <main id="page">
          {back && (
            <a className="back" href={back.href}>
              <Icon name="back" />
              <span>{back.label}</span>
            </a>
          )}
          <div className="heading">
            <div>
              <h1>{title}</h1>
              {about && <p className="muted">{about}</p>}
            </div>
            {actions && <div className="row">{actions}</div>}
          </div>
          {session.confirmation && (
            <Alert tone="green" role="status">
              {session.confirmation}
            </Alert>
          )}
          <RefusalAlert />
          {body}
        </main>
      </div>
    </Document>
  );
}
