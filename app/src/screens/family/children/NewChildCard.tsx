import { terms } from '@chalkhour/contract';
import { EmptyState, Field, FormSheet, TextButton, useSheet, WriteButton, type Closable } from '@/components';
import { useRouteForm } from '@/store/useRouteForm';
import { ChildSheet } from './ChildSheets';

export function NewChildCard({ first }: { first: boolean }) {
  const sheet = useSheet<'link' | 'add'>();
  return (
    <EmptyState
      icon="link"
      title={first ? 'Link your first child' : 'Link another child'}
      detail={`Your child finds their ${terms.linkCodeLength}-character code in Settings.`}
    >
      <WriteButton look="solid" label="Link child" onPress={() => sheet.open('link')} />
      <TextButton colour="accentText" label="Add a child who has no email" onPress={() => sheet.open('add')} />
      {sheet.shown === 'link' && <LinkSheet onClose={sheet.close} />}
      {sheet.shown === 'add' && <ChildSheet onClose={sheet.close} />}
    </EmptyState>
  );
}

function LinkSheet({ onClose }: Closable) {
  const form = useRouteForm('linkChild', { linkCode: '' }, { done: 'Child linked', onDone: onClose });
  return (
    <FormSheet title="Link child" confirm="Link child" form={form} onClose={onClose}>
      <Field
        control={form.control}
        name="linkCode"
        label="Link code"
        hint={`From your child or their other parent. It works once, for ${terms.linkCodeHours} hours.`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
