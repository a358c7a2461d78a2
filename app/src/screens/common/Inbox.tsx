import type { Notice, NoticeKind, Thread } from '@chalkhour/contract';
import { useState } from 'react';
import {
  Card,
  EmptyState,
  FeedRow,
  IconButton,
  ListScreen,
  Person,
  Segmented,
  Text,
  UnreadDot,
  WriteFailure,
  type IconName,
} from '@/components';
import { relativeTime } from '@/lib/time';
import { capitalised, dotted, firstName } from '@/lib/words';
import { openTarget, useStack, type ScreenProps } from '@/navigation/routes';
import { useMe } from '@/store/session';
import { useToday } from '@/store/today';
import { useRead } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';

const icons: Record<NoticeKind, IconName> = {
  booked: 'calendar-outline',
  cancelled: 'close-circle-outline',
  moved: 'swap-horizontal',
  proposal: 'swap-horizontal',
  missed: 'warning-outline',
  reminder: 'alarm-outline',
  starting: 'alarm-outline',
  unmarked: 'checkbox-outline',
  series: 'repeat',
  note: 'document-text-outline',
  credits: 'wallet-outline',
  top_up: 'wallet-outline',
  family: 'people-outline',
  slot_open: 'time-outline',
  report: 'flag-outline',
  message: 'chatbubble-outline',
  account: 'person-outline',
};

export function Inbox({ route }: ScreenProps<'Inbox'>) {
  const [showing, show] = useState<'notices' | 'threads'>(route.params?.show ?? 'notices');
  const notices = useRead('listNotices', {});
  const threads = useRead('listThreads', {});
  const readAll = useWrite('readNotices', { minor: true });
  const latest = showing === 'notices' && notices.data?.unread ? notices.data.items[0] : undefined;
  const unreadThreads = threads.data?.items.filter(({ unread }) => unread).length;

  return (
    <ListScreen<Notice | Thread>
      title="Inbox"
      actions={
        latest && (
          <IconButton
            label="Mark all read"
            icon="checkmark-done"
            onPress={() => readAll.send({ noticeId: latest.id, andEarlier: true })}
          />
        )
      }
      list={showing === 'notices' ? notices : threads}
      gap={showing === 'notices' ? 2 : 10}
      row={(item) => ('kind' in item ? <NoticeRow notice={item} /> : <ThreadRow thread={item} />)}
      empty={
        showing === 'notices' ? (
          <EmptyState
            icon="notifications-outline"
            title="Nothing yet"
            detail="Reminders, notes and changes of plan arrive here."
          />
        ) : (
          <EmptyState
            icon="chatbubbles-outline"
            title="No conversations yet"
            detail="One opens as soon as a lesson is booked."
          />
        )
      }
    >
      <Segmented
        label="Show"
        value={showing}
        onChange={show}
        options={[
          { value: 'notices', label: 'Notices' },
          { value: 'threads', label: unreadThreads ? `Messages (${unreadThreads})` : 'Messages' },
        ]}
      />
      <WriteFailure write={readAll} />
    </ListScreen>
  );
}

function NoticeRow({ notice }: { notice: Notice }) {
  const today = useToday();
  const read = useWrite('readNotices', { minor: true });
  function open() {
    if (!notice.read) read.send({ noticeId: notice.id });
    openTarget(notice.target);
  }
  return (
    <FeedRow
      icon={icons[notice.kind]}
      title={notice.title}
      body={notice.body}
      detail={capitalised(relativeTime(notice.createdAt, today))}
      end={!notice.read && <UnreadDot />}
      onPress={open}
    />
  );
}

function ThreadRow({ thread }: { thread: Thread }) {
  const stack = useStack();
  const { role } = useMe();
  const today = useToday();
  const detail = dotted(
    role === 'parent' && `about ${firstName(thread.studentName)}`,
    thread.lastText && relativeTime(thread.activeAt, today),
  );
  return (
    <Card onPress={() => stack.navigate('Thread', { id: thread.id })}>
      <Person
        name={role === 'tutor' ? thread.studentName : thread.tutorName}
        detail={capitalised(detail)}
        end={thread.unread && <UnreadDot />}
      >
        <Text kind={thread.unread ? 'control' : 'lead'} numberOfLines={1}>
          {thread.lastText ?? 'No messages yet'}
        </Text>
      </Person>
    </Card>
  );
}
