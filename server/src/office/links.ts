export const OFFICE = '/office';

const under = (folder: string) => (id: string) => `${OFFICE}/${folder}/${id}`;

/** Where each page lives. Given ":id", a function here spells its own route. */
export const to = {
  today: OFFICE,
  signIn: `${OFFICE}/sign-in`,
  account: `${OFFICE}/account`,
  tutors: `${OFFICE}/tutors`,
  people: `${OFFICE}/people`,
  person: (id: string, tab?: string) => under('people')(tab ? `${id}/${tab}` : id),
  thread: under('messages'),
  unmarked: `${OFFICE}/lessons`,
  lesson: under('lessons'),
  problems: `${OFFICE}/problems`,
  transfers: `${OFFICE}/transfers`,
  transfer: under('transfers'),
  purchases: `${OFFICE}/purchases`,
  purchase: under('purchases'),
  statements: `${OFFICE}/statements`,
  statement: under('statements'),
  packages: `${OFFICE}/packages`,
  package: under('packages'),
  reports: `${OFFICE}/reports`,
  report: (name: string, month?: string) => `${OFFICE}/reports/${name}.csv${month ? `?month=${month}` : ''}`,
  mail: `${OFFICE}/mail`,
  audit: `${OFFICE}/audit`,
  agency: `${OFFICE}/agency`,
  lists: `${OFFICE}/agency/lists`,
};
