import { useState } from 'react';
import {
  Input,
  Labelled,
  ListRow,
  Loaded,
  PickerField,
  RowGroup,
  Sheet,
  Text,
  useSheet,
  type Closable,
} from '@/components';
import { deviceZone, zoneName } from '@/lib/time';
import { useRead } from '@/store/useRead';

interface Props {
  value?: string;
  error?: string;
  onChange(zone: string): void;
}

export function ZonePicker({ value = '', error, onChange }: Props) {
  const sheet = useSheet();
  return (
    <Labelled label="Time zone" hint="Your weekly hours follow this clock." error={error}>
      <PickerField
        label="Time zone"
        icon="globe-outline"
        value={zoneName(value)}
        verb="Change"
        onPress={() => sheet.open(true)}
      />
      {sheet.shown && <ZoneSheet onChange={onChange} onClose={sheet.close} />}
    </Labelled>
  );
}

function ZoneSheet({ onChange, onClose }: Props & Closable) {
  const zones = useRead('listTimezones', {});
  const [typed, setTyped] = useState('');
  const wanted = typed.trim().toLowerCase();
  const all = new Set([deviceZone() ?? 'UTC', ...(zones.data?.items ?? [])]);
  const matches = [...all].filter((zone) => zoneName(zone).toLowerCase().includes(wanted)).slice(0, 5);

  function choose(zone: string) {
    onChange(zone);
    onClose();
  }

  return (
    <Sheet title="Time zone" onClose={onClose}>
      <Input label="Nearest big city" icon="search-outline" autoCorrect={false} value={typed} onChangeText={setTyped} />
      <Loaded reads={[zones]}>
        <RowGroup>
          {matches.map((zone) => (
            <ListRow key={zone} title={zoneName(zone)} onPress={() => choose(zone)} />
          ))}
        </RowGroup>
        {matches.length === 0 && <Text kind="lead">No zone has that name. Try your capital city.</Text>}
      </Loaded>
    </Sheet>
  );
}
