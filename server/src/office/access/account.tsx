import { terms, values } from '@chalkhour/contract';
import { z } from 'zod';
import { badField } from '../../platform/refusal';
import { nothing } from '../inputs';
import { to } from '../links';
import { action, page, type Action } from '../routes';
import { Field } from '../ui/fields';
import { Form, Submit } from '../ui/Form';
import { Panel } from '../ui/parts';
import { setPassword } from './administrators';
import { endSession, requireAdministrator } from './sessions';

const accountPage = page(to.account, nothing, async (_ctx, { admin }) => ({
  title: 'Your account',
  about: `${admin.name} · ${admin.email}`,
  body: (
    <div className="narrow">
      <Panel title="Change your password" about="This signs you out everywhere else.">
        <Form name="password">
          <input hidden readOnly autoComplete="username" value={admin.email} />
          <Field name="password" label="Present password" type="password" autoComplete="current-password" />
          <Field
            name="newPassword"
            label="New password"
            type="password"
            autoComplete="new-password"
            hint={`At least ${terms.shortestPassword} characters.`}
          />
          <Submit>Change password</Submit>
        </Form>
      </Panel>
    </div>
  ),
}));

const changePassword = action(
  accountPage,
  'password',
  z.object({ password: values.currentPassword, newPassword: values.newPassword }),
  async (tx, { admin }, { newPassword }) => {
    await setPassword(tx, admin.email, newPassword, admin.sessionId);
    return { did: 'Changed own password', link: to.account };
  },
  {
    before: (ctx, { admin }, { password }) =>
      requireAdministrator(ctx, admin.email, password, () => badField('password', 'That is not your password')),
  },
);

const signOut: Action = {
  page: accountPage,
  name: 'sign-out',
  async submit(ctx, { admin }) {
    await endSession(ctx, admin.sessionId);
    return to.signIn;
  },
};

export const accountRoutes = [accountPage, changePassword, signOut];
