import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';

/** The words of an email or of a small page, before they are laid out. */
export interface Letter {
  heading: string;
  paragraphs: string[];
  /** Set apart on a card: a note, its homework, a code. */
  cards?: { label: string; text: string; isCode?: boolean }[];
  button?: { label: string; url: string };
}

export interface Footer {
  text: string;
  unsubscribeUrl?: string;
}

// Inline, because mail clients drop style sheets.
const styles = {
  body: 'margin:0;background:#fff;color:#000;font:16px/1.5 Inter,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif',
  column: 'max-width:520px;margin:0 auto;padding:32px 20px;overflow-wrap:anywhere',
  card: 'margin:16px 0;padding:16px;background:#F0F4F8;border:1px solid #D0D8DC;border-radius:12px',
  code: 'font-size:32px;font-weight:700;letter-spacing:4px',
  footer: 'margin-top:32px;padding-top:16px;border-top:1px solid #D0D8DC;color:#666;font-size:13px',
};

export const buttonStyle =
  'display:inline-block;padding:13px 24px;border:0;border-radius:8px;background:#000;color:#fff;font:inherit;font-weight:700;text-decoration:none;cursor:pointer';

export const letterAsHtml = (
  { heading, paragraphs, cards = [], button }: Letter,
  footer?: Footer,
  extra?: ComponentChildren,
) =>
  '<!doctype html>' +
  renderToString(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{heading}</title>
      </head>
      <body style={styles.body}>
        <div role="main" style={styles.column}>
          <div style="font-size:15px;font-weight:300;letter-spacing:3px;line-height:1">CHALK</div>
          <div style="font-size:23px;font-weight:700;line-height:1.1">HOUR</div>
          <h1 style="margin:28px 0 8px;font-size:22px;line-height:1.25">{heading}</h1>
          {paragraphs.map((paragraph) => (
            <p key={paragraph}>{paragraph}</p>
          ))}
          {cards.map(({ label, text, isCode }) => (
            <div key={label} style={styles.card}>
              <div style="color:#0B756A;font-size:13px;font-weight:700">{label}</div>
              <div style={isCode ? styles.code : 'white-space:pre-wrap'}>{text}</div>
            </div>
          ))}
          {button && (
            <a href={button.url} style={buttonStyle}>
              {button.label}
            </a>
          )}
          {extra}
          {footer && (
            <p style={styles.footer}>
              {footer.text}{' '}
              {footer.unsubscribeUrl && (
                <a href={footer.unsubscribeUrl} style="color:#0B756A">
                  Unsubscribe
                </a>
              )}
            </p>
          )}
        </div>
      </body>
    </html>,
  );

export const letterAsText = ({ heading, paragraphs, cards = [], button }: Letter, footer: Footer) =>
  [
    heading,
    ...paragraphs,
    ...cards.map(({ label, text }) => `${label}:\n${text}`),
    button && `${button.label}: ${button.url}`,
    footer.text,
    footer.unsubscribeUrl && `Unsubscribe: ${footer.unsubscribeUrl}`,
  ]
    .filter(Boolean)
    .join('\n\n');
