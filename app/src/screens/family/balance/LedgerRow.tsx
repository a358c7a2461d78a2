import { entryNames, formatMoney, type LedgerLine } from '@chalkhour/contract';
import { FeedRow, Text, useLessonTitle } from '@/components';
import { dayAndMonth, relativeDay } from '@/lib/time';
import { dotted, signed } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { useToday } from '@/store/today';

const icons = {
  purchase: 'card-outline',
  bonus: 'gift-outline',
  charge: 'school-outline',
  refund: 'arrow-undo-outline',
  adjustment: 'create-outline',
} as const;

const chargeNames = { held: entryNames.charge, cancelled: 'Late cancellation charge', no_show: 'No-show charge' };

export function LedgerRow({ line }: { line: LedgerLine }) {
  const stack = useStack();
  const today = useToday();
  const titleOf = useLessonTitle();
  const { type, lesson, purchase, bookingId, purchaseId } = line;
  const name = type === 'charge' && lesson ? chargeNames[lesson.status] : entryNames[type];
  const detail = dotted(
    lesson && name,
    lesson?.tutorName,
    purchase?.packageName,
    type === 'purchase' && purchase && formatMoney(purchase.priceMinor, purchase.currency),
    line.reason,
    relativeDay(lesson?.start ?? line.createdAt, today, dayAndMonth),
  );
  const id = bookingId ?? purchaseId;
  return (
    <FeedRow
      icon={icons[type]}
      title={lesson ? titleOf(lesson) : name}
      detail={detail}
      end={
        <Text kind="name" colour={line.amount > 0 ? 'accentText' : 'ink'}>
          {signed(line.amount)}
        </Text>
      }
      onPress={id ? () => stack.navigate(bookingId ? 'Lesson' : 'Purchase', { id }) : undefined}
    />
  );
}
