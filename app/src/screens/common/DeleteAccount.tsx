import { counted } from '@chalkhour/contract';
import { Banner, Card, Field, Line, Screen, Text, WriteButton } from '@/components';
import { credits, listed } from '@/lib/words';
import { endSession } from '@/store/session';
import { useRead } from '@/store/useRead';
import { useRouteForm } from '@/store/useRouteForm';

export function DeleteAccount() {
  const preview = useRead('previewDeletion', {});
  const { control, write, submit } = useRouteForm(
    'deleteAccount',
    { password: '' },
    { done: 'Your account has been deleted', onDone: endSession },
  );
  const cost = preview.data;
  return (
    <Screen
      title="Delete Account"
      reads={[preview]}
      footer={
        <WriteButton look="danger" label="Delete my account" whyNot={cost?.whyNot} write={write} onPress={submit} />
      }
    >
      {cost && (
        <>
          <Text>
            This cannot be undone. Your future lessons are cancelled free of charge, the people in them are told, and
            your name is removed.
          </Text>
          <Card>
            <Line label="Lessons cancelled">{cost.lessons}</Line>
            <Line label="Weekly series ended">{cost.series}</Line>
          </Card>
          {cost.creditsLeft > 0 && (
            <Banner
              text={`You would lose ${credits(cost.creditsLeft)}. Talk to the agency first if you want the money back.`}
            />
          )}
          {cost.children.length > 0 && (
            <Banner
              text={`${counted(cost.children.length, 'child’s account goes', 'children’s accounts go')} with yours: ${listed(cost.children)}.`}
            />
          )}
          <Field control={control} name="password" label="Your password" kind="password" />
        </>
      )}
    </Screen>
  );
}
