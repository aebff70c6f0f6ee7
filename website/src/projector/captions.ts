import type { Frame } from '@slam/rules';

/** Isolates each part, so that a right-to-left name does not reorder its neighbours. */
function dotted(...parts: (string | null | false)[]): string {
  const shown = parts.filter(Boolean);
  return shown.length > 1 ? shown.map((part) => `\u2068${part}\u2069`).join(' · ') : shown.join('');
}

function seats(advanceCount: number, grouped: boolean): string {
  return `${advanceCount} ${advanceCount === 1 ? 'advances' : 'advance'}${grouped ? ' from each group' : ''}`;
}

/** The two quiet lines in the top corners. */
export function captionsOf({ competitionName, scene }: Frame): [leading: string, trailing: string] {
  switch (scene.kind) {
    case 'title':
      return ['', ''];
    case 'break':
    case 'final':
      return [competitionName, ''];
    case 'performer':
    case 'score':
      return [
        competitionName,
        dotted(scene.roundName, scene.groupName, scene.entry !== 'competing' && scene.entry),
      ];
    case 'section':
      return [scene.stageName, `${scene.index + 1} / ${scene.count}`];
    case 'interim': {
      const { roundName, advanceCount, tables } = scene;
      return [competitionName, dotted(roundName, advanceCount > 0 && seats(advanceCount, tables.length > 1))];
    }
  }
}
