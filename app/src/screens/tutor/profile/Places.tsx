import { isOnline, limits } from '@chalkhour/contract';
import { useState } from 'react';
import { Column, IconButton, Input, MultiChips, optionsOf } from '@/components';
import { placeName } from '@/lib/words';

interface Props {
  value: string[];
  error?: string;
  onChange(places: string[]): void;
}

export function Places({ value, error, onChange }: Props) {
  const [known, setKnown] = useState(value.some(isOnline) ? value : ['online', ...value]);
  const [typed, setTyped] = useState('');

  function add() {
    const name = typed.trim();
    if (!name) return;
    const venue = known.find((place) => place.toLowerCase() === name.toLowerCase()) ?? name;
    setKnown([...new Set([...known, venue])]);
    onChange([...new Set([...value, venue])]);
    setTyped('');
  }

  return (
    <Column gap={8}>
      <MultiChips
        label="Where you teach"
        options={optionsOf(known, placeName)}
        value={value}
        error={error}
        onChange={onChange}
      />
      <Input
        unlabelled
        label="Add a venue"
        placeholder="Add a venue"
        maxLength={limits.location}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
        onBlur={add}
        end={<IconButton bare label="Add this venue" icon="add" onPress={add} />}
      />
    </Column>
  );
}
