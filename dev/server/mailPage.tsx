import { letterAsHtml } from '../../server/src/platform/letter';
import type { ReceivedMail } from './mailbox';

export const mailPage = (received: ReceivedMail[]) =>
  letterAsHtml(
    {
      heading: 'Local mail',
      paragraphs: [
        received.length > 0 ? 'Latest first. Reload for more.' : 'Nothing has been sent since the server started.',
      ],
    },
    undefined,
    received.toReversed().map(({ to, subject, html }, index) => (
      <details key={index} open={index === 0} style="margin-bottom:12px">
        <summary>
          <b>{subject}</b> to {to}
        </summary>
        <iframe
          title={subject}
          srcDoc={`<base target="_top">${html}`}
          style="width:100%;height:560px;border:1px solid #D0D8DC;border-radius:12px"
        />
      </details>
    )),
  );
