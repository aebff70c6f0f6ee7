import type { GroupsInput, Round } from '@slam/rules';

/** Groups while they are edited. Performers point at a group's index, so that a name can be anything meanwhile. */
export type GroupPlan = { names: string[]; indexes: Record<string, number> };

export function planOf({ groups }: Pick<Round, 'groups'>): GroupPlan {
  const members = groups.flatMap(({ participantIds }, index) => participantIds.map((id) => [id, index]));
  return { names: groups.map(({ name }) => name), indexes: Object.fromEntries(members) };
}

/** Someone who joined the round after the plan was made is in the last group, as the server would put them. */
export function groupIndexOf({ names, indexes }: GroupPlan, participantId: string): number {
  return indexes[participantId] ?? names.length - 1;
}

export function groupsOf(plan: GroupPlan, lineup: string[]): GroupsInput['groups'] {
  return plan.names.map((name, index) => ({
    name,
    participantIds: lineup.filter((id) => groupIndexOf(plan, id) === index),
  }));
}

/** Cuts the running order into `count` runs that differ by one performer at most. Names given so far stay. */
export function splitEvenly({ names }: GroupPlan, lineup: string[], count: number): GroupPlan {
  return {
    names: Array.from({ length: count }, (_, index) => names[index] ?? `Heat ${index + 1}`),
    indexes: Object.fromEntries(lineup.map((id, order) => [id, Math.floor((order * count) / lineup.length)])),
  };
}
