import { suspendTutor } from '../../../server/src/membership/suspend';

const usual = (role: string, person: string) => ({ role, become: async (home) => home[person] });

const after = (role: string, change) => ({ role, become: (home) => change(home).then(() => home[role]) });

/** `become` brings a fresh household to the state that the name says, and gives the one who calls. */
export const callers = {
  parent: usual('parent', 'parent'),
  'co-parent': usual('parent', 'coParent'),
  'managed child': usual('student', 'child'),
  tutor: usual('tutor', 'tutor'),
  sibling: usual('student', 'sibling'),
  'stranger parent': usual('parent', 'strangerParent'),
  'stranger student': usual('student', 'strangerStudent'),
  'stranger tutor': usual('tutor', 'strangerTutor'),
  'unlinked parent': after('parent', ({ parent, child }) => parent.api.unlinkChild({ id: child.id })),
  'suspended tutor': after('tutor', ({ agency, tutor }) => agency.office((tx) => suspendTutor(tx, tutor.id, 'Lapsed'))),
  'signed-out token': { ...after('parent', ({ parent }) => parent.api.signOut()), role: undefined },
  nobody: { become: async () => ({}) },
};
