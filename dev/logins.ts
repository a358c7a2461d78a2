export const testPassword = 'chalk-and-slate';

/** People of the sample agency. Every one has the password above. */
export const logins = {
  parent: { email: 'priya@example.com', who: 'Priya, parent of Maya, Leo and Anya' },
  managedChild: { email: 'maya@example.com', who: 'Maya, whose parent books for her' },
  delegatedChild: { email: 'leo@example.com', who: 'Leo, who books for himself' },
  adultStudent: { email: 'jonah@example.com', who: 'Jonah, who pays for his own lessons' },
  tutor: { email: 'tom@example.com', who: 'Tom, a tutor' },
  newTutor: { email: 'nadia@example.com', who: 'Nadia, a tutor waiting for approval' },
  administrator: { email: 'office@example.com', who: 'The administrator, in the back office' },
};
