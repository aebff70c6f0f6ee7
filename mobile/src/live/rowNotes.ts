import { formatTenths, type Performance, type Standing } from '@slam/rules';

/** The small print under a name in the running order. */
export function rowNotes(
  performance: Performance,
  standing: Standing | undefined,
  onStage: boolean,
): string[] {
  const { entry, correcting, deductionTenths, marksTenths } = performance;
  const carries = marksTenths && standing && standing.carriedTenths !== null;
  return [
    onStage && 'On stage',
    entry !== 'competing' && entry,
    correcting && 'being corrected',
    deductionTenths > 0 && `${formatTenths(deductionTenths)} deducted`,
    carries && `${formatTenths(standing.totalTenths)} with carried`,
  ].filter((note) => typeof note === 'string');
}
