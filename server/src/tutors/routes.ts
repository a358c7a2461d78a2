import type { Handlers } from '../platform/handlers';
import { atomic } from '../platform/idempotency';
import { whole } from '../platform/paging';
import { listEarnings } from './earnings';
import { saveProfile, showOwnProfile, showTutor } from './profile';
import { listPupils, showPupil } from './pupils';

const timezones = whole(Intl.supportedValuesOf('timeZone'));

export const tutorHandlers = {
  getTutor: showTutor,
  getTutorProfile: showOwnProfile,
  saveTutorProfile: atomic(saveProfile),
  listTimezones: async () => timezones,
  listPupils,
  getPupil: showPupil,
  listEarnings,
} satisfies Partial<Handlers>;
