import { DateTime } from 'luxon';
import type { Agent } from '../../domain/agent';
import type { Channel } from '../../domain/fields';
import { MINUTE_MS } from '../../domain/limits';
import { seededDice } from '../dice';
import { CHINESE_STORIES, ENGLISH_STORIES } from './pastStories';
import type { Scene } from './play';
import { TODAY } from './today';

/** From 13 days ago to yesterday, so that this week can be compared with the one before. */
const CONVERSATIONS_A_DAY = [2, 1, 2, 3, 1, 2, 2, 4, 3, 5, 7, 4, 5];
const BUSY_HOURS = [9, 10, 10, 11, 11, 12, 14, 15, 15, 16, 19, 20, 20, 21];
const CHANNEL_MIX: Channel[] = ['wechat', 'web', 'wechat', 'app', 'qq', 'web', 'wechat', 'app'];

const SURNAMES = [...'王李张刘杨黄吴徐孙何郭'];
const GIVEN_NAMES = ['思远', '婷', '子涵', '建国', '雪梅', '浩然', '佳怡'];
const FIRST_NAMES = ['Oliver', 'Sofia', 'Amir', 'Grace', 'Mateo', 'Ingrid', 'Tom'];
const LAST_NAMES = ['Tan', 'Rossi', 'Haddad', 'Kim', 'Novak', 'Walsh', 'Silva', 'Meyer'];

const inTurn = <Item>(items: Item[], turn: number): Item => items[turn % items.length] as Item;

function pastScenes(team: Agent[], timeZone: string): Scene[] {
  const dice = seededDice('teahouse');
  const today = DateTime.now().setZone(timeZone).startOf('day');
  const starts = CONVERSATIONS_A_DAY.flatMap((count, day) =>
    Array.from({ length: count }, () => {
      const time = { hours: dice.pick(BUSY_HOURS), minutes: dice.between(0, 59) };
      return today.plus({ days: day - CONVERSATIONS_A_DAY.length, ...time }).toMillis();
    }),
  );
  // The oldest belong to people who have written again today.
  const regulars = TODAY.slice(1, 4);

  return starts.map((start, turn) => {
    const regular = regulars[turn];
    const channel = regular?.channel ?? inTurn(CHANNEL_MIX, turn);
    const canRate = channel === 'web' || channel === 'app';
    const inEnglish = channel === 'web' || (canRate && (Boolean(regular) || dice.chance(0.3)));
    const { rating, ...story } = inTurn(inEnglish ? ENGLISH_STORIES : CHINESE_STORIES, turn);
    const name = inEnglish
      ? `${inTurn(FIRST_NAMES, turn)} ${inTurn(LAST_NAMES, turn >> 1)}`
      : inTurn(SURNAMES, turn) + inTurn(GIVEN_NAMES, turn);
    const place = dice.between(0, team.length - 1);
    return {
      ...story,
      rating: canRate ? rating : undefined,
      customer: regular?.customer ?? name,
      channel,
      agoMs: Date.now() - start,
      paceMs: dice.between(20, 150) * 1000,
      agent: inTurn(team, place),
      colleague: inTurn(team, place + 1),
      ending: 'closed',
    };
  });
}

/** Two weeks of the demo shop's conversations, oldest first. `team` starts with its supervisor. */
export function demoScenes(team: Agent[], timeZone: string): Scene[] {
  const recent = TODAY.map(({ minutesAgo, login, ...scene }) => ({
    ...scene,
    agoMs: minutesAgo * MINUTE_MS,
    paceMs: 70_000,
    agent: login === undefined ? undefined : team[login],
    colleague: inTurn(team, 0),
  }));
  return [...pastScenes(team, timeZone), ...recent].sort((a, b) => b.agoMs - a.agoMs);
}
