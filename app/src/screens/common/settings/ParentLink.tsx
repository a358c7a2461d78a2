import { terms } from '@chalkhour/contract';
import { LinkCodeCard, Section, Text, WriteButton } from '@/components';
import { listed } from '@/lib/words';
import { useMe } from '@/store/session';
import { useRead } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';

/** A student's parents, and the code that links another. */
export function ParentLink() {
  useRead('getMe', {});
  const { parents, linkCode, linkCodeExpiresAt } = useMe();
  const create = useWrite('createLinkCode');
  return (
    <Section title="Parents">
      <Text kind="lead">
        {parents.length > 0
          ? `You’re linked to ${listed(parents.map(({ name }) => name))}.`
          : 'Give a parent your link code. They will then pay for your lessons, and see your schedule, notes and messages.'}
      </Text>
      {linkCode !== null && linkCodeExpiresAt !== null && (
        <LinkCodeCard linkCode={linkCode} linkCodeExpiresAt={linkCodeExpiresAt} />
      )}
      {parents.length < terms.parentsPerChild && (
        <WriteButton
          look="outline"
          icon="link"
          label={linkCode ? 'Get a new code' : 'Get a link code'}
          write={create}
          onPress={() => create.send({})}
        />
      )}
    </Section>
  );
}
