import { useState } from 'react';
import { firstName } from '@/lib/words';
import { useChildren } from '@/store/useChildren';
import { Chips } from './Chips';

/** Lets a parent of several children narrow a list to one. `studentId` is undefined for all of them. */
export function useChildFilter(initial?: string) {
  const children = useChildren();
  const [chosen, choose] = useState(initial);
  const several = children.length > 1;
  const studentId = several ? children.find(({ id }) => id === chosen)?.id : undefined;
  const options = [
    { value: undefined, label: 'All children' },
    ...children.map(({ id, name }) => ({ value: id, label: firstName(name) })),
  ];
  return {
    studentId,
    chips: several && (
      <Chips<string | undefined>
        scroll
        unlabelled
        label="Child"
        options={options}
        value={studentId}
        onChange={choose}
      />
    ),
  };
}
