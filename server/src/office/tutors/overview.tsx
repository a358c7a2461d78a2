import { placeName, type TutorProfile } from '@chalkhour/contract';
import type { Context } from '../../platform/context';
import { listEarnings } from '../../tutors/earnings';
import { showOwnProfile } from '../../tutors/profile';
import { to } from '../links';
import type { Account } from '../people/person';
import { Reason } from '../ui/fields';
import { CHART_MONTHS, MonthChart } from '../ui/figures';
import { FoldedForm, Form, Submit } from '../ui/Form';
import { Alert, Badge, Facts, Panel, Section } from '../ui/parts';
import { credits } from '../ui/wording';
import { tutorBadges } from './statuses';

const approvals = {
  pending: { title: 'Waiting for your decision', button: 'Approve tutor' },
  declined: { title: 'Changed your mind?', button: 'Approve tutor' },
  suspended: { title: 'Let this tutor back', button: 'Lift suspension' },
};

function Decision({ id, status, missing }: TutorProfile) {
  if (status === 'approved') {
    return (
      <Panel
        title="Suspension"
        about="Cancels their future lessons and closes their access to students. You see the lessons first."
      >
        <div>
          <a className="button danger" href={to.person(id, 'suspension')}>
            Suspend…
          </a>
        </div>
      </Panel>
    );
  }
  return (
    <div className="stack">
      <Panel title={approvals[status].title} about="Once approved, they can be found and booked by any family.">
        {missing.includes('profile') && <Alert tone="amber">They have not filled in their profile yet.</Alert>}
        <Form name="approve">
          <Submit>{approvals[status].button}</Submit>
        </Form>
      </Panel>
      {status === 'pending' && (
        <FoldedForm name="decline" title="Decline">
          <Reason readers="the tutor, who can mend their profile and apply again" />
          <Submit look="danger">Decline tutor</Submit>
        </FoldedForm>
      )}
    </div>
  );
}

export async function tutorOverview(ctx: Context, person: Account) {
  const [tutor, earnings] = await Promise.all([showOwnProfile(ctx, person), listEarnings(ctx, person)]);
  const bars = earnings.items.slice(-CHART_MONTHS).map((earned) => ({ month: earned.month, value: earned.credits }));
  return (
    <div className="split">
      <div className="stack loose">
        <Facts
          of={{
            Status: person.deletedAt ? (
              <Badge tone="plain" label="Account deleted" />
            ) : (
              <Badge {...tutorBadges[tutor.status]} />
            ),
            Reason: tutor.statusReason,
            Subjects: tutor.subjects.join(', '),
            Levels: tutor.levels.join(', '),
            Rate: tutor.ratePerHour && `${credits(tutor.ratePerHour)} an hour`,
            Places: tutor.locations.map(placeName).join(', '),
            Hours: tutor.missing.includes('availability')
              ? 'None published yet'
              : `Published, in ${tutor.timezone} time`,
            About: tutor.bio,
          }}
        />
        {bars.some(({ value }) => value) && (
          <Section title="Credits earned by month">
            <MonthChart bars={bars} />
          </Section>
        )}
      </div>
      {!person.deletedAt && <Decision {...tutor} />}
    </div>
  );
}
