import type { Scene } from '@slam/rules';

import { FitText } from '../fit/FitText';
import { Board } from '../standings/Board';
import { finalLines, interimLines } from '../standings/lines';

export function InterimScene({ tables }: Extract<Scene, { kind: 'interim' }>) {
  return <Board title="Interim standings" lines={interimLines(tables)} />;
}

export function FinalScene(scene: Extract<Scene, { kind: 'final' }>) {
  const winners = scene.rows.filter(({ participantId }) => scene.winnerIds.includes(participantId));
  return (
    <Board title={`Final standings${scene.provisional ? ' (provisional)' : ''}`} lines={finalLines(scene)}>
      {winners.length > 0 && (
        <section class="winners" aria-labelledby="crown">
          <p id="crown">{winners.length > 1 ? 'Winners' : 'Winner'}</p>
          <FitText as="h2">
            {winners.map(({ participantId, stageName }, index) => (
              <span key={participantId}>
                {index > 0 && <span class="and"> & </span>}
                <bdi>{stageName}</bdi>
              </span>
            ))}
          </FitText>
        </section>
      )}
    </Board>
  );
}
