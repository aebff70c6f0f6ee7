import type { Frame, Scene } from '@slam/rules';
import { useEffect } from 'preact/hooks';

import { logoUrl } from '../common/request';
import { captionsOf } from './captions';
import { Clock } from './Clock';
import { FitText } from './fit/FitText';
import { BreakScene, TitleScene } from './scenes/PosterScenes';
import { ScoreScene } from './scenes/ScoreScene';
import { SectionScene } from './scenes/SectionScene';
import { FinalScene, InterimScene } from './scenes/StandingsScenes';
import type { Projection } from './useProjection';

/** These need the room, so a timer that stands still makes way. */
const RESULT_SCENES: Scene['kind'][] = ['score', 'interim', 'final'];

function drawScene({ scene, competitionName, logoId }: Frame) {
  switch (scene.kind) {
    case 'title':
      return <TitleScene {...scene} name={competitionName} logoId={logoId} />;
    case 'break':
      return <BreakScene logoId={logoId} />;
    case 'performer':
      return (
        <FitText as="h1" class="billing">
          {scene.stageName}
        </FitText>
      );
    case 'section':
      return <SectionScene text={scene.text} />;
    case 'score':
      return <ScoreScene {...scene} />;
    case 'interim':
      return <InterimScene {...scene} />;
    case 'final':
      return <FinalScene {...scene} />;
  }
}

export function Stage({ frame, display, serverNow }: Projection) {
  const { scene, competitionName, logoId } = frame;
  const [leading, trailing] = captionsOf(frame);
  const results = RESULT_SCENES.includes(scene.kind);
  const timed = display.timerVisible && (display.timerStartedAt !== null || !results);

  useEffect(() => {
    document.title = `${competitionName} · Projector`;
  }, [competitionName]);

  // Fetched ahead, so that Title and Break appear whole.
  useEffect(() => {
    if (logoId) new Image().src = logoUrl(logoId);
  }, [logoId]);

  return (
    <main class={results ? 'stage results' : 'stage'} data-scene={scene.kind}>
      <header>
        <FitText as={scene.kind === 'section' ? 'h1' : 'div'}>{leading}</FitText>
        <FitText class="trailing">{trailing}</FitText>
      </header>
      <div class="scene" key={'stageName' in scene ? scene.kind + scene.stageName : scene.kind}>
        {drawScene(frame)}
      </div>
      {timed && <Clock timer={display} serverNow={serverNow} />}
    </main>
  );
}
