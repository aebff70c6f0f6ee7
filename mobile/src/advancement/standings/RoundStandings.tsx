import { blockingTies, standingsTables, type Round, type Show, type StandingsTable } from '@slam/rules';

import { StandingsList } from '@/src/advancement/standings/StandingsList';

type Props = { show: Show; round: Round };

const advance = (count: number) => (count === 1 ? 'advances' : 'advance');

function headingOf({ name, advanceCount }: Round, { groupName, rows }: StandingsTable): string {
  const advancing = rows.filter(({ outcome }) => outcome === 'advances').length;
  const seats = `${advanceCount} ${advance(advanceCount)}`;
  return [
    name,
    groupName,
    advancing > advanceCount ? `${advancing} advance instead of ${advanceCount}` : advanceCount > 0 && seats,
  ]
    .filter(Boolean)
    .join(' · ');
}

function cutCaptionOf(round: Round, { groupName, rows }: StandingsTable): string | undefined {
  const tie = blockingTies(round).find((open) => open.groupName === groupName);
  const undecided = rows.filter(({ outcome }) => outcome === 'undecided').length;
  return tie && `Cut · ${tie.seats} of these ${undecided} ${advance(tie.seats)}`;
}

/** One list for each group, with the cut as a band around an open tie and otherwise as a line. */
export function RoundStandings({ show, round }: Props) {
  return standingsTables(round).map((table) => (
    <StandingsList
      key={table.groupName}
      title={headingOf(round, table)}
      show={show}
      round={round}
      rows={table.rows}
      cutLines={table.cutLines}
      cutCaption={cutCaptionOf(round, table)}
    />
  ));
}
