import { DAY, dayAt, HOUR, instantAt, weekdayOf } from '../support/wallTime';
import { managersOf } from './model/world';

/** Picks who does what: mostly something that makes sense, and now and then anything at all. */
export function choicesIn(world, random) {
  const canAct = (person) => person.hasLogin && !person.deleted;
  const everyone = (...roles: string[]) => world.people.filter(({ role, deleted }) => roles.includes(role) && !deleted);
  const user = (...roles: string[]) => random.pick(everyone(...roles).filter(canAct));
  const mostly = (items, suits) => (random.chance(0.9) && random.pick(items.filter(suits))) || random.pick(items);

  /** One of the likely people, or else someone close to the student, or else a stranger. */
  function actorFor({ student, tutor }, likely = managersOf(student)) {
    const candidates = random.chance(0.9) ? likely : [student, ...student.parents, tutor, user('parent', 'student')];
    return random.pick(candidates.filter(canAct)) ?? user('parent');
  }

  function startWith({ diary: { timezone, blocks } }) {
    const day = dayAt(timezone, world.now) + (random.chance(0.85) ? random.between(0, 12) : random.between(-1, 95));
    const block = mostly(blocks, ({ weekday }) => weekday === weekdayOf(day));
    const minute = 15 * random.between(block.startMin / 15, (block.endMin - HOUR / 2) / 15);
    return instantAt(timezone, day * DAY + minute);
  }

  /** What the user was shown, which is sometimes out of date. */
  const shown = (price: number) => (random.chance(0.03) ? price + 1 : price);

  return { everyone, user, mostly, actorFor, startWith, shown };
}
