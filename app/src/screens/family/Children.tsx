import type { Child } from '@chalkhour/contract';
import { Card, IconButton, Person, Screen } from '@/components';
import { levelAndNextLesson } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { useToday } from '@/store/today';
import { useRead } from '@/store/useRead';
import { Delegation } from './children/Delegation';
import { NewChildCard } from './children/NewChildCard';

export function Children() {
  const children = useRead('listChildren', {});
  return (
    <Screen title="Manage Children" subtitle="Choose who books each child’s lessons" reads={[children]}>
      {children.data?.items.map((child) => (
        <ChildCard key={child.id} child={child} />
      ))}
      <NewChildCard first={children.data?.items.length === 0} />
    </Screen>
  );
}

function ChildCard({ child }: { child: Child }) {
  const stack = useStack();
  const today = useToday();
  return (
    <Card role="group" aria-label={child.name}>
      <Person
        name={child.name}
        detail={levelAndNextLesson(child, today)}
        end={
          <IconButton
            label={`More about ${child.name}`}
            icon="ellipsis-horizontal"
            onPress={() => stack.navigate('Child', { id: child.id })}
          />
        }
      />
      <Delegation child={child} />
    </Card>
  );
}
