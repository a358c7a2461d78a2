import { logins } from '../logins';
import { hours, type TutorDetails } from '../stories';

const weekdays = [1, 2, 3, 4, 5];

export const tutors = {
  tom: {
    name: 'Tom Okafor',
    email: logins.tutor.email,
    bio: 'Nine years in secondary schools. Calm, step by step, with plenty of past papers.',
    subjects: ['Maths', 'Physics'],
    levels: ['GCSE', 'A level'],
    ratePerHour: 40,
    locations: ['online', 'Central Library'],
    meetingUrl: 'https://meet.example.com/tom-okafor',
    blocks: [...hours(15, 20, weekdays), ...hours(10, 14, [6])],
  },
  hana: {
    name: 'Hana Lind',
    bio: 'I help anxious mathematicians find out that they are rather good at it.',
    subjects: ['Maths'],
    levels: ['KS2', 'KS3', 'GCSE'],
    ratePerHour: 34,
    blocks: hours(16.25, 19.25, [1, 2, 4]),
  },
  ravi: {
    name: 'Ravi Shah',
    bio: 'Examiner and former head of science. I teach how the marks are really given.',
    subjects: ['Maths', 'Chemistry'],
    levels: ['GCSE', 'A level'],
    ratePerHour: 45,
    blocks: hours(18, 21, [3, 4]),
  },
  ines: {
    name: 'Ines Carvalho',
    bio: 'Conservatoire-trained pianist. Grades if you want them, film music if you do not.',
    subjects: ['Piano'],
    levels: ['KS2', 'KS3', 'GCSE', 'Adult'],
    ratePerHour: 36,
    locations: ['Elm Hall'],
    blocks: [...hours(9, 13, [6]), ...hours(15.5, 18.5, [3])],
  },
  grace: {
    name: 'Grace Whitfield',
    bio: 'Essays with a spine. We read closely, argue a little and redraft a lot.',
    subjects: ['English', 'History'],
    levels: ['KS3', 'GCSE', 'A level'],
    ratePerHour: 38,
    locations: ['online', 'Central Library'],
    blocks: hours(16, 20, [1, 3, 5]),
  },
  luc: {
    name: 'Luc Marchand',
    bio: 'From Lyon. We speak French from the first minute, and the grammar follows.',
    subjects: ['French'],
    levels: ['KS3', 'GCSE', 'A level', 'Adult'],
    ratePerHour: 35,
    timezone: 'Europe/Paris',
    blocks: hours(17, 21, weekdays),
  },
  carmen: {
    name: 'Carmen Ruiz',
    bio: 'Speaking exams are my speciality. Shy students are especially welcome.',
    subjects: ['Spanish'],
    levels: ['GCSE', 'A level', 'Adult'],
    ratePerHour: 32,
    timezone: 'Europe/Madrid',
    blocks: hours(10, 15, [6, 7]),
  },
  owen: {
    name: 'Owen Pryce',
    bio: 'Software engineer by day. We build small things that work, in Python.',
    subjects: ['Computing', 'Maths'],
    levels: ['KS3', 'GCSE', 'A level'],
    ratePerHour: 48,
    blocks: hours(19, 22, [2, 4]),
  },
  amara: {
    name: 'Amara Nwosu',
    bio: 'Junior doctor. Diagrams first, long words second. I also coach for medical school interviews.',
    subjects: ['Biology', 'Chemistry'],
    levels: ['GCSE', 'A level'],
    ratePerHour: 50,
    blocks: hours(10, 16, [7]),
  },
  beth: {
    name: 'Beth Calloway',
    bio: 'Primary teacher for fifteen years. Reading, times tables and entrance exams, without tears.',
    subjects: ['English', 'Maths'],
    levels: ['KS2'],
    ratePerHour: 30,
    locations: ['Elm Hall', 'online'],
    blocks: hours(15.5, 18, weekdays),
  },
  kenji: {
    name: 'Kenji Mori',
    bio: 'Physics doctoral student who likes a hard problem and a clear sketch of it.',
    subjects: ['Physics'],
    levels: ['GCSE', 'A level'],
    ratePerHour: 37,
    blocks: hours(17, 21, [1, 5]),
  },
  fiona: {
    name: 'Fiona MacLeod',
    bio: 'Sources, causes and a good story. Twentieth-century papers for every board.',
    subjects: ['History'],
    levels: ['KS3', 'GCSE', 'A level'],
    ratePerHour: 33,
    blocks: hours(16, 19, [2, 3]),
  },
  nadia: {
    name: 'Nadia Haddad',
    email: logins.newTutor.email,
    approved: false,
    bio: 'Newly qualified chemistry teacher, keen on kitchen experiments.',
    subjects: ['Chemistry'],
    levels: ['KS3', 'GCSE'],
    ratePerHour: 28,
    blocks: hours(16, 19, [1, 4]),
  },
} satisfies Record<string, TutorDetails>;

export const notes: Record<string, { text: string; homework: string }[]> = {
  Maths: [
    {
      text: 'Factorising is solid now. Next we start on completing the square.',
      homework: 'Exercise 4B, questions 1 to 8',
    },
    {
      text: 'Good work on simultaneous equations. The slips are all in the signs, so we are writing out every line.',
      homework: 'The six problems on the sheet, checking each by substitution',
    },
    {
      text: 'We did half a past paper against the clock and got 31 of 40. There is more on circle theorems at https://example.com/circles',
      homework: 'Finish the paper',
    },
  ],
  Physics: [
    {
      text: 'Resolving forces has clicked. Drawing the diagram first made all the difference.',
      homework: 'Inclined plane questions 3 to 7',
    },
    { text: 'We covered internal resistance and the graph for the required practical.', homework: '' },
  ],
  Chemistry: [
    {
      text: 'Mole calculations are quick and accurate. Titration write-ups need more care with units.',
      homework: 'Redo question 5, with units on every line',
    },
  ],
  Piano: [
    {
      text: 'Both hands together for the whole first page. A lovely steady pulse.',
      homework: 'Ten minutes a day: G major scale, then bars 9 to 16',
    },
    { text: 'We played a duet and started on the minuet.', homework: 'Right hand of the minuet, slowly' },
  ],
  English: [
    {
      text: 'A much clearer argument this week. Shorter quotations will leave more room for analysis.',
      homework: 'One paragraph on guilt in Act 2',
    },
  ],
};
