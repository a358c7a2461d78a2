import type {
  Booking,
  Child,
  Notice,
  Output,
  Parsed,
  Purchase,
  Quote,
  RouteName,
  Series,
  User,
} from '@chalkhour/contract';

/** The canned world stands still on this Monday morning. */
export const cannedNow = '2027-02-01T09:00:00.000Z';

const uuid = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const at = (day: string, time = '17:00') => `2027-${day}T${time}:00.000Z`;
export const page = <Item>(...items: Item[]) => ({ items, next: null });

export const parent: User = {
  id: uuid(1),
  name: 'Priya Nair',
  role: 'parent',
  email: 'priya@example.com',
  emailNotes: true,
  emailNotices: false,
  emailAsked: true,
  pushOn: true,
  timezone: 'Europe/London',
  createdAt: at('01-01'),
  level: null,
  schedulingMode: null,
  parents: [],
  linkCode: null,
  linkCodeExpiresAt: null,
  whyNotBook: null,
};
export const student: User = {
  ...parent,
  id: uuid(2),
  name: 'Maya Nair',
  role: 'student',
  email: 'maya@example.com',
  level: 'GCSE',
  schedulingMode: 'delegated',
  parents: [{ id: parent.id, name: parent.name }],
  linkCode: 'K7M2QX',
  linkCodeExpiresAt: at('02-02', '09:00'),
};
export const tutorUser: User = { ...parent, id: uuid(3), name: 'Tom Okafor', role: 'tutor', email: 'tom@example.com' };

export const tutor = {
  id: tutorUser.id,
  name: tutorUser.name,
  bio: 'Nine years in secondary schools. Calm, step by step, lots of past papers.',
  subjects: ['Maths', 'Physics'],
  levels: ['GCSE', 'A level'],
  ratePerHour: 40,
  locations: ['online', 'Central Library'],
  timezone: 'Europe/London',
};
const profile: Output<'getTutorProfile'> = {
  ...tutor,
  userId: tutor.id,
  meetingUrl: null,
  approved: true,
  status: 'approved',
  statusReason: null,
  missing: [],
};

export const child: Child = {
  id: student.id,
  name: student.name,
  level: 'GCSE',
  delegated: false,
  delegatedBy: null,
  otherParent: null,
  monthlyLimit: null,
  hasLogin: true,
  nextLesson: at('02-02'),
  whyNotBook: null,
  actions: ['delegate', 'invite', 'unlink'],
};
export const youngChild: Child = {
  ...child,
  id: uuid(4),
  name: 'Leo Nair',
  level: 'KS2',
  hasLogin: false,
  nextLesson: null,
  actions: ['edit', 'invite', 'giveLogin', 'delete'],
};

const pair = { studentId: student.id, studentName: student.name, tutorId: tutor.id, tutorName: tutor.name };
const maths = { ...pair, subject: 'Maths', level: 'GCSE', durationMin: 60, location: 'online' };
export const thread = { ...pair, id: uuid(5), lastText: 'See you on Tuesday.', activeAt: at('01-31'), unread: false };

export const series: Series = {
  ...maths,
  id: uuid(6),
  payerId: parent.id,
  weekday: 2,
  startMin: 1020,
  nextStart: at('02-02'),
  costCredits: 40,
  active: true,
  state: 'active',
  nextGenerateDate: '2027-03-02',
  skippedDates: ['2027-02-16', '2027-03-30'],
  skippable: true,
  skippedWeeks: [
    { date: '2027-02-16', start: at('02-16'), costCredits: 40 },
    { date: '2027-03-30', start: at('03-30'), costCredits: 0 },
  ],
  actions: ['end'],
};

const holiday: Output<'previewBreak'> = {
  lessons: [
    { ...maths, start: at('02-02'), outcome: 'too_near' },
    { ...maths, start: at('02-09'), outcome: 'cancelled' },
    { ...maths, start: at('02-16'), outcome: 'skipped' },
    { ...maths, start: at('02-17'), outcome: 'not_managed' },
  ],
  credits: 40,
};

export const lesson: Booking = {
  ...maths,
  id: uuid(7),
  bookedById: parent.id,
  payerId: parent.id,
  seriesId: series.id,
  threadId: thread.id,
  start: at('02-02'),
  meetingUrl: 'https://meet.example.com/tom',
  costCredits: 40,
  status: 'confirmed',
  payment: 'on_hold',
  cancelledAt: null,
  proposedStart: null,
  note: null,
  report: null,
  actions: ['cancel', 'skip', 'move', 'changeSeries', 'endSeries'],
  cancelCharge: 0,
  whyNot: null,
};
const note = {
  id: uuid(8),
  bookingId: uuid(9),
  tutorId: tutor.id,
  text: 'Factorising is solid now. More practice at https://example.com/quadratics.',
  homework: 'Exercise 4B',
  status: 'published' as const,
  publishedAt: at('01-26', '18:10'),
  emailedAt: null,
  homeworkDone: false,
  draft: null,
};
export const heldLesson: Booking = {
  ...lesson,
  id: note.bookingId,
  start: at('01-26'),
  meetingUrl: null,
  status: 'held',
  payment: 'charged',
  note,
  actions: ['tickHomework', 'report'],
};
export const unmarkedLesson: Booking = {
  ...lesson,
  id: uuid(10),
  start: at('01-31'),
  meetingUrl: null,
  actions: ['mark'],
};
export const unwrittenLesson: Booking = {
  ...heldLesson,
  id: uuid(11),
  start: at('01-29'),
  note: null,
  actions: ['writeNote'],
};
export const proposedLesson: Booking = {
  ...lesson,
  id: uuid(12),
  start: at('02-09'),
  status: 'reserved',
  proposedStart: at('02-10'),
  actions: ['answerProposal'],
};
const lessons = [lesson, heldLesson, unmarkedLesson, unwrittenLesson, proposedLesson];
const lessonLists = {
  upcoming: [lesson, proposedLesson],
  past: [heldLesson],
  noted: [heldLesson],
  unfinished: [unmarkedLesson, unwrittenLesson],
  holding: [lesson, proposedLesson],
  proposed: [proposedLesson],
};

export const quote: Quote = {
  dates: [{ start: at('02-04'), outcome: 'booked' }],
  costCredits: 40,
  total: 40,
  available: 120,
  balanceAfter: 80,
  shortfall: 0,
  payerId: parent.id,
  freeUntil: at('02-03'),
  refusal: null,
};
const weeklyQuote: Quote = {
  ...quote,
  total: 120,
  balanceAfter: 0,
  dates: ['02-04', '02-11', '02-18', '02-25'].map((day) => ({
    start: at(day),
    outcome: day === '02-18' ? 'blocked' : 'booked',
  })),
};

const offer = { priceMinor: 10_000, currency: 'GBP', baseCredits: 100, bonusCredits: 20 };
const starterPack = { ...offer, id: uuid(13), name: 'Starter pack', activeFrom: at('01-01'), activeTo: null };
export const purchase: Purchase = {
  ...offer,
  id: uuid(14),
  payerId: parent.id,
  packageId: starterPack.id,
  packageName: starterPack.name,
  method: 'card',
  paymentRef: 'H4TN8WQC',
  status: 'succeeded',
  credits: 120,
  message: null,
  createdAt: at('01-20'),
  settledAt: at('01-20'),
};
export const transfer: Purchase = { ...purchase, id: uuid(15), method: 'transfer', status: 'pending', settledAt: null };
const line = { createdAt: at('01-20'), bookingId: null, purchaseId: null, reason: null, lesson: null, purchase: null };
const months = ['2026-09', '2026-10', '2026-11', '2026-12', '2027-01', '2027-02'];
const monthly = months.map((month, index) => ({ month, credits: [120, 200, 280, 160, 240, 40][index] }));

const availability = {
  blocks: [2, 4].map((weekday) => ({ weekday, startMin: 960, endMin: 1140 })),
  blockedDates: ['2027-02-17', '2027-02-18'],
  extraHours: [{ date: '2027-02-13', startMin: 600, endMin: 720 }],
  minNoticeHours: 0,
  gapMin: 0,
  timezone: tutor.timezone,
  lessonsOutside: [],
};
const pupil = {
  id: student.id,
  name: student.name,
  level: 'GCSE',
  threadId: thread.id,
  parents: [parent.name],
  held: 12,
  noShows: 1,
  cancelled: 2,
  nextLesson: at('02-02'),
};
const wait = {
  id: uuid(16),
  tutorId: uuid(17),
  tutorName: 'Hana Lind',
  weekdays: [1, 3],
  startMin: 960,
  endMin: 1140,
  durationMin: 60,
  to: '2027-02-15',
  timezone: tutor.timezone,
};
const message = {
  id: '2',
  threadId: thread.id,
  authorId: tutor.id,
  authorName: tutor.name,
  authorRole: 'tutor' as const,
  text: thread.lastText,
  createdAt: thread.activeAt,
};
const ownMessage = {
  ...message,
  id: '1',
  authorId: parent.id,
  authorName: parent.name,
  authorRole: 'parent' as const,
  text: 'Could you go over the mock paper?',
};
export const notice: Notice = {
  id: '1',
  kind: 'reminder',
  title: 'Maths tomorrow at 17:00',
  body: 'With Tom Okafor, online.',
  target: { kind: 'lesson', id: lesson.id },
  read: false,
  createdAt: cannedNow,
};
const code = { linkCode: 'K7M2QX', linkCodeExpiresAt: at('02-02', '09:00') };
const link = { url: 'https://lessons.example.com/calendar/9f2c41d07b6e4a58b3a1c0de.ics' };
const signedIn = { token: 'canned', user: parent };

export const canned: { [Name in RouteName]: Output<Name> | ((input: Parsed<Name>) => Output<Name>) } = {
  signUp: signedIn,
  signIn: signedIn,
  signOut: undefined,
  requestResetCode: undefined,
  resetPassword: signedIn,
  getMe: parent,
  updateMe: (change) => ({ ...parent, ...change }),
  changePassword: undefined,
  changeEmail: parent,
  setPushToken: undefined,
  previewDeletion: { lessons: 2, credits: 80, series: 1, creditsLeft: 200, children: [youngChild.name], whyNot: null },
  deleteAccount: undefined,

  listNotices: { ...page(notice), unread: 1 },
  readNotices: undefined,

  getWallet: { available: 120, held: 80 },
  getAllowance: { monthlyLimit: 200, usedThisMonth: 80, ownCredits: 0 },
  listLedger: page(
    {
      ...line,
      id: '3',
      type: 'charge',
      amount: -40,
      createdAt: at('01-26'),
      bookingId: heldLesson.id,
      lesson: { ...heldLesson, status: 'held' },
    },
    { ...line, id: '2', type: 'bonus', amount: 20, purchaseId: purchase.id, purchase },
    { ...line, id: '1', type: 'purchase', amount: 100, purchaseId: purchase.id, purchase },
  ),
  listSpending: page(
    ...monthly.map(({ month, credits }) => ({
      month,
      credits,
      byChild: [{ name: student.name, credits }],
      bySubject: [{ name: 'Maths', credits }],
    })),
  ),
  getAgency: {
    name: 'Elm Tutors',
    contact: 'office@example.com',
    currency: 'GBP',
    bankDetails: 'Elm Tutors Ltd\nSort code 12-34-56\nAccount 12345678',
  },
  listPackages: page(starterPack, {
    ...starterPack,
    id: uuid(18),
    name: 'Term pack',
    priceMinor: 40_000,
    baseCredits: 400,
    bonusCredits: 90,
  }),
  listPurchases: ({ status }) => (status ? page() : page(transfer, purchase)),
  createPurchase: purchase,
  restorePurchases: page(),
  getPurchase: ({ id }) => (id === transfer.id ? transfer : purchase),
  abandonPurchase: { ...transfer, status: 'failed' },

  createLinkCode: code,
  listChildren: page(child, youngChild),
  linkChild: child,
  addChild: youngChild,
  updateChild: child,
  inviteParent: code,
  giveChildLogin: child,
  previewUnlink: { lessons: 2, credits: 80, series: 1, goingAhead: 0 },
  unlinkChild: undefined,
  deleteChild: undefined,

  getCatalog: { subjects: ['Maths', 'English', 'Physics', 'Piano'], levels: ['KS2', 'KS3', 'GCSE', 'A level'] },
  listTimezones: page('America/New_York', 'Asia/Kolkata', 'Europe/London'),
  getTutor: tutor,
  getTutorProfile: profile,
  saveTutorProfile: profile,
  getAvailability: availability,
  saveAvailability: availability,
  getWeek: { lessons: 11, credits: 500, freeMin: 390 },
  listPupils: page(pupil),
  getPupil: pupil,
  listEarnings: page(...monthly.map((month) => ({ ...month, lessons: month.credits / 40, refunds: 0 }))),

  searchTutors: { ...page({ ...tutor, nextFreeSlot: at('02-04', '16:00') }), total: 1, full: 0 },
  listSlots: page(
    ...['02-04', '02-09'].flatMap((day) => ['16:00', '16:15', '16:30', '16:45', '17:00'].map((time) => at(day, time))),
  ),
  listWaits: page(wait),
  createWait: wait,
  deleteWait: undefined,

  quoteBooking: ({ repeatWeekly }) => (repeatWeekly ? weeklyQuote : quote),
  createBooking: lesson,
  listBookings: ({ when }) => page(...lessonLists[when]),
  getBooking: ({ id }) => lessons.find((each) => each.id === id) ?? lesson,
  cancelBooking: { ...lesson, status: 'cancelled', payment: 'released', actions: [] },
  skipBooking: lesson,
  markBooking: unwrittenLesson,
  moveBooking: lesson,
  proposeTime: proposedLesson,
  acceptProposal: lesson,
  dropProposal: lesson,
  reportProblem: heldLesson,
  saveNote: note,
  tickHomework: heldLesson,
  listSuggestions: page({ ...maths, start: at('02-04') }),

  listSeries: page(series),
  endSeries: series,
  quoteResume: weeklyQuote,
  resumeSeries: series,
  quoteChange: weeklyQuote,
  changeSeries: series,
  listMissedWeeks: page(),
  bookMissedWeek: lesson,
  previewBreak: holiday,
  takeBreak: holiday,
  restoreWeek: series,
  getOutlook: { weeklyCredits: 40, topUpBy: { date: '2027-02-22', start: at('03-23'), seriesId: series.id } },

  listThreads: page(thread),
  getThread: { ...thread, parents: [parent.name], whyNot: null },
  listMessages: page<Output<'sendMessage'>>(message, ownMessage),
  sendMessage: ownMessage,
  readThread: undefined,

  getCalendarFeed: link,
  createCalendarFeed: link,
  revokeCalendarFeed: undefined,
  linkStatement: link,
  linkOwnData: link,
};
