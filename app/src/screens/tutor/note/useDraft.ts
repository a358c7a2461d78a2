import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { call } from '@/services/api';
import { stored } from '@/services/stored';
import { offline } from '@/store/connection';
import { useStore } from '@/store/createStore';
import { refresh } from '@/store/loading';

const words = z.object({ text: z.string(), homework: z.string() });
type Words = z.infer<typeof words>;

const pauseMs = 1200;
const same = (one: Words, other: Words) =>
  one.text.trim() === other.text.trim() && one.homework.trim() === other.homework.trim();

/** What has been typed and is not known to have reached the server. */
export const draftOnDevice = (lessonId: string) => stored(`draft ${lessonId}`, words);

/** Keeps each keystroke on the device, and sends the draft to the server whenever typing pauses. */
export function useDraft(id: string, typed: Words, onServer: Words) {
  const { text, homework } = typed;
  const unreachable = useStore(offline);
  const safe = same(typed, onServer);
  const [everSent, setEverSent] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const sending = useRef(Promise.resolve());

  useEffect(() => {
    if (safe) draftOnDevice(id).remove();
    else draftOnDevice(id).write({ text, homework });
    if (safe || unreachable) return;

    async function send() {
      await call('saveNote', { id, text, homework, status: 'draft' });
      setEverSent(true);
      await refresh('getBooking', { id });
    }
    timer.current = setTimeout(() => {
      // After a failure the draft is still on the device, and goes with the next pause or reconnection.
      sending.current = sending.current.then(send).catch(() => {});
    }, pauseMs);
    return () => clearTimeout(timer.current);
  }, [id, text, homework, safe, unreachable]);

  return {
    standing: !safe
      ? 'Draft kept on this device'
      : everSent
        ? 'Draft saved'
        : 'The family sees nothing new until you publish.',
    /** Waits for a draft on its way, which must not arrive after the note itself. */
    settle() {
      clearTimeout(timer.current);
      return sending.current;
    },
  };
}
