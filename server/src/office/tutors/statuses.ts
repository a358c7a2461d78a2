import type { TutorProfile } from '@chalkhour/contract';
import type { Status } from '../ui/parts';

export const tutorBadges: Record<TutorProfile['status'], Status> = {
  pending: { label: 'Waiting', tone: 'amber' },
  approved: { label: 'Approved', tone: 'green' },
  declined: { label: 'Declined', tone: 'plain' },
  suspended: { label: 'Suspended', tone: 'red' },
};
