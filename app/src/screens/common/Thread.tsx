import { limits, type Message } from '@chalkhour/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Column,
  EmptyState,
  Frame,
  Hint,
  IconButton,
  Input,
  LinkedText,
  Loaded,
  StaleBanner,
  Text,
  WriteFailure,
} from '@/components';
import { relativeTime } from '@/lib/time';
import { capitalised, dotted, firstName, listed } from '@/lib/words';
import type { ScreenProps } from '@/navigation/routes';
import { useMe } from '@/store/session';
import { useToday } from '@/store/today';
import { useRead } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';
import { gutter, textScale, themed } from '@/theme';

const checkEveryMs = 8000;

export function Thread({ route }: ScreenProps<'Thread'>) {
  const styles = useStyles();
  const { id } = route.params;
  const { role } = useMe();
  const thread = useRead('getThread', { id });
  const messages = useRead('listMessages', { id });
  const read = useWrite('readThread', { minor: true });
  const focused = useIsFocused();

  const check = useEffectEvent(() => void Promise.all([thread.refresh(), messages.refresh()]));
  useEffect(() => {
    if (!focused) return;
    const timer = setInterval(() => check(), checkEveryMs);
    return () => clearInterval(timer);
  }, [focused]);

  const markRead = useEffectEvent(() => read.send({ id }));
  useEffect(() => {
    if (thread.data?.unread && !thread.failure) markRead();
  }, [thread.data?.unread, thread.data?.activeAt, thread.failure]);

  const { studentName = '', tutorName, parents = [], whyNot } = thread.data ?? {};
  const readers = [...(role === 'parent' ? [studentName] : []), ...parents].map(firstName);
  const reads = [messages, thread];
  return (
    <Frame
      title={(role === 'tutor' ? studentName : tutorName) || 'Messages'}
      footer={thread.data && (whyNot ? <Hint icon="lock-closed-outline">{whyNot}</Hint> : <Composer id={id} />)}
    >
      <Column style={styles.above}>
        <StaleBanner reads={reads} />
        <Loaded reads={reads}>
          <Hint icon="eye-outline">{`${capitalised(listed([...readers, 'the agency']))} can read this conversation.`}</Hint>
          {messages.data?.items.length === 0 && (
            <EmptyState
              icon="chatbubbles-outline"
              title="No messages yet"
              detail={!whyNot && 'Write the first one below.'}
            />
          )}
        </Loaded>
      </Column>
      <FlatList
        inverted
        tabIndex={0}
        data={messages.data?.items}
        renderItem={({ item }) => <Bubble message={item} />}
        onEndReached={() => void messages.loadMore()}
        contentContainerStyle={styles.messages}
      />
    </Frame>
  );
}

function Bubble({ message }: { message: Message }) {
  const styles = useStyles();
  const today = useToday();
  const own = message.authorId === useMe().id;
  const author = own ? 'You' : `${firstName(message.authorName)}, ${message.authorRole}`;
  return (
    <Column gap={3} style={[styles.message, own && styles.own]}>
      <View style={[styles.bubble, own && styles.ownBubble]}>
        <LinkedText colour={own ? 'page' : undefined}>{message.text}</LinkedText>
      </View>
      <Text kind="detail">{dotted(author, relativeTime(message.createdAt, today))}</Text>
    </Column>
  );
}

function Composer({ id }: { id: string }) {
  const [text, setText] = useState('');
  // Whatever was typed while the message was on its way stays.
  const send = useWrite('sendMessage', {
    minor: true,
    onDone: (_, sent) => setText((typed) => typed.replace(sent.text, '')),
  });
  return (
    <>
      <WriteFailure write={send} />
      <Input
        unlabelled
        label="Message"
        placeholder="Message"
        lines={text.length * textScale > 24 || text.includes('\n') ? 3 : 1}
        error={text.length > limits.message ? `Use at most ${limits.message} characters` : undefined}
        value={text}
        onChangeText={setText}
        end={
          <IconButton bare label="Send" icon="send" disabled={!text.trim()} onPress={() => send.send({ id, text })} />
        }
      />
    </>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    above: { paddingHorizontal: gutter, paddingBottom: 8 },
    messages: { paddingHorizontal: gutter, paddingVertical: 6 },
    message: { maxWidth: '86%', marginVertical: 6, alignSelf: 'flex-start', alignItems: 'flex-start' },
    own: { alignSelf: 'flex-end', alignItems: 'flex-end' },
    bubble: {
      maxWidth: '100%',
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: 16,
      backgroundColor: palette.card,
    },
    ownBubble: { backgroundColor: palette.ink },
  }),
);
