import { getRound, getTieGroup, type Show, type TieGroup, type TieMethod } from '@slam/rules';

import { ConfirmBar } from '@/src/advancement/ties/ConfirmBar';
import { previewResolution, resolutionOf, type TieDraft } from '@/src/advancement/ties/draft';
import { MethodEntry } from '@/src/advancement/ties/MethodEntry';
import { MethodPicker } from '@/src/advancement/ties/MethodPicker';
import { TieRows } from '@/src/advancement/ties/TieRows';
import { TieSheet } from '@/src/advancement/ties/TieSheet';
import { useConfirmResolution } from '@/src/advancement/ties/useConfirmResolution';
import { useReopenTie } from '@/src/advancement/ties/useReopenTie';
import { changeSince, methodsUsed, tieOutcome, tieStakes } from '@/src/advancement/ties/words';
import { useIsOffline } from '@/src/api/useShow';
import { Callout } from '@/src/components/Callout';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';

type Props = {
  show: Show;
  /** The question that the host is answering, which another device may have answered meanwhile. */
  tie: TieGroup;
  draft: TieDraft | null;
  onChange: (draft: TieDraft | null) => void;
  onDecided: (tie: TieGroup) => void;
};

export function OpenTie({ show, tie, draft, onChange, onDecided }: Props) {
  const offline = useIsOffline();
  const { confirmResolution, busy } = useConfirmResolution(onDecided);
  const { reopenTie } = useReopenTie();
  const current = getTieGroup(show, tie.id);
  const preview = draft
    ? previewResolution(show, tie, resolutionOf(draft, tie))
    : { obstacle: 'Choose a method.' };
  const result = preview.after && getTieGroup(preview.after, tie.id);
  const change = draft && !busy && changeSince(show, draft.base, current);
  const choose = (method: TieMethod) => onChange({ base: tie, order: [], votes: [], ...draft, method });
  const partial = tie.steps.length > 0;
  const mayStay = !tie.atCutoff && !tie.decidesWinner;

  return (
    <TieSheet
      tie={tie}
      footer={
        <ConfirmBar
          tie={tie}
          preview={preview}
          busy={busy}
          onConfirm={(input, after) => confirmResolution(tie, input, after)}
        />
      }
    >
      {change && <Callout message={change} />}
      <MethodPicker show={show} tie={tie} value={draft?.method} onChange={choose} />
      {draft ? (
        <MethodEntry show={show} tie={tie} draft={draft} onChange={onChange} />
      ) : (
        <TieRows
          title={`${tie.groupName ?? getRound(show, tie.roundId).name} · ${tieStakes(tie)}`}
          note={
            partial
              ? `${methodsUsed(tie)}: ${tieOutcome(show, tie)} The next method separates only them.`
              : mayStay
                ? 'This tie holds nothing up. Left as it is, the place is shared.'
                : null
          }
          show={show}
          tie={tie}
        />
      )}
      {preview.after && result?.status === 'resolved' && (
        <TieRows title="Preview" show={preview.after} tie={result} />
      )}
      {partial && !draft && (
        <Section>
          <Row
            icon="reset"
            tone="danger"
            title="Start over"
            disabled={offline}
            onPress={() => reopenTie(tie)}
          />
        </Section>
      )}
    </TieSheet>
  );
}
