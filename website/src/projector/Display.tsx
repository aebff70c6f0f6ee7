import { Notice } from './Notice';
import { ScreenControls } from './ScreenControls';
import { Stage } from './Stage';
import { useProjection, type Ending, type ProjectorSession } from './useProjection';

type Props = { session: ProjectorSession; onEnd: (ending: Ending) => void };

export function Display({ session, onEnd }: Props) {
  const { projection, offline } = useProjection(session, onEnd);
  if (!projection) {
    return offline ? (
      <Notice title="Waiting for the server" advice="The display starts by itself once it can connect." />
    ) : null;
  }
  return (
    <>
      <Stage {...projection} />
      {offline && (
        <p class="offline" role="status">
          Reconnecting
        </p>
      )}
      <ScreenControls />
    </>
  );
}
