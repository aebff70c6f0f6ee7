import { formatTenths, type Scene } from '@slam/rules';

import { FitText } from '../fit/FitText';

type Props = Extract<Scene, { kind: 'score' }>;

export function ScoreScene({ stageName, marks, row }: Props) {
  const { totalTenths, ownTenths, carriedTenths, deductionTenths } = row;
  return (
    // A correction is revealed like a first score.
    <div class="reveal" key={JSON.stringify([marks, totalTenths])} style={{ '--jurors': marks.length }}>
      <FitText as="h1">{stageName}</FitText>
      <ol class="marks" aria-label="Marks">
        {marks.map(({ tenths, struck }, juror) => (
          <li key={juror} style={{ '--juror': juror }}>
            {struck ? <s>{formatTenths(tenths)}</s> : formatTenths(tenths)}
          </li>
        ))}
      </ol>
      <div class="outcome">
        <output aria-label="Total">{formatTenths(totalTenths)}</output>
        <p class="workings">
          {deductionTenths > 0 && <span class="deduction">−{formatTenths(deductionTenths)} deduction</span>}
          {carriedTenths !== null && (
            <span>
              {formatTenths(ownTenths)} this round + {formatTenths(carriedTenths)} carried
            </span>
          )}
        </p>
      </div>
    </div>
  );
}
