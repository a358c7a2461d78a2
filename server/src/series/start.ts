import type { Parsed } from '@chalkhour/contract';
import { bookingParty, lockBookingParty } from '../families/family';
import { announceBooked } from '../lessons/book';
import { objectionToFirst } from '../lessons/plan';
import type { Context, Transaction } from '../platform/context';
import type { Viewer } from '../platform/handlers';
import { planWeeks, quoteWeeks, saveWeeks } from './weeks';

type Request = Parsed<'createBooking'>;

const planStart = (ctx: Context, request: Request, party: Awaited<ReturnType<typeof bookingParty>>) =>
  planWeeks(ctx, { wish: { ...request, ...party }, start: new Date(request.start), objectTo: objectionToFirst });

export const quoteSeries = async (ctx: Context, viewer: Viewer, request: Request) =>
  quoteWeeks(ctx, await planStart(ctx, request, await bookingParty(ctx, viewer, request.studentId)));

export async function startSeries(tx: Transaction, viewer: Viewer, request: Request) {
  const party = await lockBookingParty(tx, viewer, request.studentId, [request.tutorId]);
  const planned = await planStart(tx, request, party);
  await saveWeeks(tx, planned, request.expectedCost);
  return announceBooked(tx, viewer, planned.plan, 'Weekly lesson booked from');
}
