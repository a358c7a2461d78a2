import { isOnline, limits, placeName } from '@chalkhour/contract';
import { useState } from 'react';
import { Column, IconButton, Input, MultiChips, optionsOf, type ControlProps } from '@/components';

export function Places({ value, error, onChange }: ControlProps<string[]>) {
  // A venue still being typed is the value's last item, so that saving does not lose it.
  const [typed, setTyped] = useState('');
  const ticked = typed.trim() ? value.slice(0, -1) : value;
  const offered = [ticked.find(isOnline) ?? 'online', ...ticked.filter((place) => !isOnline(place))];

  function change(places: string[], venue: string) {
    setTyped(venue);
    onChange(venue.trim() ? [...places, venue.trim()] : places);
  }
  const add = () => change([...new Set(value)], '');

  return (
    <Column gap={8}>
      <MultiChips
        label="Where you teach"
        options={optionsOf(offered, placeName)}
        value={ticked}
        error={error}
        onChange={(places) => change(places, typed)}
      />
      <Input
        unlabelled
        label="Add a venue"
        placeholder="Add a venue"
        maxLength={limits.location}
        value={typed}
        onChangeText={(venue) => change(ticked, venue)}
        onSubmitEditing={add}
        end={<IconButton bare label="Add this venue" icon="add" onPress={add} />}
      />
    </Column>
  );
}
