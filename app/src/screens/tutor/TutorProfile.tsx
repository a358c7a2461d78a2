import type { Output, TutorProfile as Profile } from '@chalkhour/contract';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import {
  Controlled,
  DiscardChoice,
  Field,
  MultiChips,
  optionsOf,
  readWholeNumber,
  Screen,
  Sheet,
  Text,
  useSheet,
  WriteButton,
} from '@/components';
import { withScheme } from '@/lib/links';
import { useStack } from '@/navigation/routes';
import { useRead } from '@/store/useRead';
import { useRouteForm } from '@/store/useRouteForm';
import { Places } from './profile/Places';
import { ZonePicker } from './profile/ZonePicker';

const title = 'Tutor Profile';

export function TutorProfile() {
  const profile = useRead('getTutorProfile', {});
  const catalog = useRead('getCatalog', {});
  if (!profile.data || !catalog.data) return <Screen title={title} reads={[profile.data ? catalog : profile]} />;
  return <ProfileForm profile={profile.data} catalog={catalog.data} />;
}

function ProfileForm({ profile, catalog }: { profile: Profile; catalog: Output<'getCatalog'> }) {
  const stack = useStack();
  const { bio, subjects, levels, ratePerHour, locations, timezone, meetingUrl } = profile;
  const [saved, setSaved] = useState(false);
  const { control, write, submit } = useRouteForm(
    'saveTutorProfile',
    { bio, subjects, levels, ratePerHour: ratePerHour ?? undefined, locations, timezone, meetingUrl },
    { done: 'Profile saved', onDone: () => setSaved(true) },
  );
  const { isDirty, errors } = useFormState({ control });
  const leaving = useSheet<NavigationAction>();
  usePreventRemove(isDirty && !saved, ({ data }) => leaving.open(data.action));
  useEffect(() => {
    if (saved) stack.goBack();
  }, [saved, stack]);

  // One that the agency has since taken off its list must still be there to untick.
  const offered = (listed: string[], own: string[]) => optionsOf([...new Set([...listed, ...own])]);
  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Text kind="detail" colour="red" centred>
          Something above needs correcting.
        </Text>
      )}
      <WriteButton label="Save profile" write={write} onPress={submit} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Field control={control} name="bio" label="About you" hint="Families read this before they book." lines={4} />
      <Controlled control={control} name="subjects">
        {(field) => <MultiChips label="Subjects" options={offered(catalog.subjects, subjects)} {...field} />}
      </Controlled>
      <Controlled control={control} name="levels">
        {(field) => <MultiChips label="Levels" options={offered(catalog.levels, levels)} {...field} />}
      </Controlled>
      <Field
        control={control}
        name="ratePerHour"
        label="Credits per hour"
        hint="Lessons already booked keep their cost."
        kind="digits"
        read={readWholeNumber}
      />
      <Controlled control={control} name="locations">
        {(field) => <Places {...field} />}
      </Controlled>
      <Field
        control={control}
        name="meetingUrl"
        label="Meeting link"
        hint="Optional. It shows as “Join” on your online lessons."
        kind="url"
        read={(typed) => withScheme(typed) || null}
      />
      <Controlled control={control} name="timezone">
        {(field) => <ZonePicker {...field} />}
      </Controlled>
      {leaving.shown && (
        <Sheet
          title="Leave without saving?"
          footer={
            <DiscardChoice onKeep={leaving.close} onDiscard={() => leaving.shown && stack.dispatch(leaving.shown)} />
          }
          onClose={leaving.close}
        />
      )}
    </Screen>
  );
}
