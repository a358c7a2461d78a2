import { formatMoney, type LedgerLine } from '@chalkhour/contract';
import { FeedRow, Text, useLessonTitle } from '@/components';
import { dayAndMonth, relativeDay } from '@/lib/time';
import { dotted, signed } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { useToday } from '@/store/today';

const kinds = {
  purchase: { name: 'Purchase', icon: 'card-outline' },
  bonus: { name: 'Bonus credits', icon: 'gift-outline' },
  charge: { name: 'Lesson charge', icon: 'school-outline' },
  refund: { name: 'Refund', icon: 'arrow-undo-outline' },
  adjustment: { name: 'Adjustment', icon: 'create-outline' },
} as const;

const chargeNames = { held: 'Lesson charge', cancelled: 'Late cancellation charge', no_show: 'No-show charge' };

export function LedgerRow({ line }: { line: LedgerLine }) {
  const stack = useStack();
  const today = useToday();
  const titleOf = useLessonTitle();
  const { type, lesson, purchase, bookingId, purchaseId } = line;
  const name = type === 'charge' && lesson ? chargeNames[lesson.status] : kinds[type].name;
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
      icon={kinds[type].icon}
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
