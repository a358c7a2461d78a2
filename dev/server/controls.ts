import { values } from '@chalkhour/contract';
import express from 'express';
import { z } from 'zod';
import { contextOf, type Services } from '../../server/src/platform/context';
import { transact } from '../../server/src/platform/database';
import { parseInput } from '../../server/src/platform/refusal';
import { approveTutor } from '../../server/src/tutors/approval';
import type { Mailbox } from './mailbox';
import { mailPage } from './mailPage';
import { runJobs } from './runJobs';
import type { RecordedPush, SettableClock } from './standIns';

const clockSetting = z.object({ now: values.instant.nullable() });

export const devControls = (services: Services, clock: SettableClock, mailbox: Mailbox, push: RecordedPush) =>
  express
    .Router()
    .put('/dev/clock', express.json(), (request, response) => {
      clock.set(parseInput(clockSetting, request.body).now);
      response.json({ now: clock.now() });
    })
    .post('/dev/jobs/run', async (_request, response) => {
      await runJobs(services);
      response.json({ now: clock.now() });
    })
    .post('/dev/tutors/:id/approve', async (request, response) => {
      const id = parseInput(values.id, request.params.id);
      await transact(contextOf(services), (tx) => approveTutor(tx, id));
      response.json({ id, approved: true });
    })
    .get('/dev/mail', (_request, response) => response.json({ items: mailbox.received }))
    .get('/dev/inbox', (_request, response) => response.send(mailPage(mailbox.received)))
    .get('/dev/push', (request, response) => response.json({ items: push.sentTo(String(request.query.token)) }));
