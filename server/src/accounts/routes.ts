import type { Handlers } from '../platform/handlers';
import { atomic } from '../platform/idempotency';
import { changeEmail, changePassword } from './credentials';
import { atomicWithPassword } from './passwords';
import { showUser, updateProfile } from './profile';
import { requestResetCode, resetPassword } from './reset';
import { setPushToken, signOut } from './sessions';
import { signIn } from './signIn';
import { signUp } from './signUp';

export const accountHandlers = {
  signUp,
  signIn,
  signOut,
  requestResetCode,
  resetPassword,
  getMe: showUser,
  updateMe: atomic(updateProfile),
  changePassword: atomicWithPassword(changePassword),
  changeEmail: atomicWithPassword(changeEmail),
  setPushToken: atomic(setPushToken),
} satisfies Partial<Handlers>;
