import { counted, terms, type Output } from '@chalkhour/contract';
import { ConfirmSheet, Field, FormSheet, Text } from '@/components';
import { credits, firstName } from '@/lib/words';
import { openTab } from '@/navigation/routes';
import { forgetPerson } from '@/store/replies';
import { useRead } from '@/store/useRead';
import { useRouteForm } from '@/store/useRouteForm';
import { useWrite } from '@/store/useWrite';
import type { ChildSheetProps } from './ChildSheets';

function partFrom(childId: string) {
  openTab('Children');
  forgetPerson(childId);
}

const whatIsUndone = (cost: Output<'previewUnlink'>) =>
  [
    cost.lessons > 0
      ? `This cancels ${counted(cost.lessons, 'lesson')} and releases ${credits(cost.credits)}.`
      : 'No lessons are cancelled.',
    cost.series > 0 && `${counted(cost.series, 'weekly series ends', 'weekly series end')}.`,
    cost.goingAhead > 0 &&
      `${counted(cost.goingAhead, 'lesson')} within ${terms.freeCancelHours} hours will still go ahead.`,
    'You will no longer see their lessons, notes or messages.',
  ]
    .filter(Boolean)
    .join(' ');

export function UnlinkSheet({ child: { id, name }, onClose }: ChildSheetProps) {
  const preview = useRead('previewUnlink', { id });
  const unlink = useWrite('unlinkChild', { done: `${firstName(name)} is unlinked`, onDone: () => partFrom(id) });
  return (
    <ConfirmSheet
      title={`Unlink ${firstName(name)}?`}
      preview={preview}
      consequence={preview.data && whatIsUndone(preview.data)}
      confirm="Unlink"
      keep="Stay linked"
      write={unlink}
      onConfirm={() => unlink.send({ id })}
      onClose={onClose}
    />
  );
}

export function DeleteChildSheet({ child: { id, name }, onClose }: ChildSheetProps) {
  const form = useRouteForm(
    'deleteChild',
    { id, password: '' },
    { done: 'Account deleted', onDone: () => partFrom(id) },
  );
  return (
    <FormSheet
      danger
      title={`Delete ${firstName(name)}’s account?`}
      confirm="Delete account"
      form={form}
      onClose={onClose}
    >
      <Text>
        Their future lessons are cancelled with the credits released, and their notes are erased. This cannot be undone.
      </Text>
      <Field control={form.control} name="password" label="Your password" kind="password" />
    </FormSheet>
  );
}
