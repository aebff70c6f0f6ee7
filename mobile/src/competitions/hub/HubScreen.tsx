import { formatDate } from '@slam/rules';
import { useRouter } from 'expo-router';

import { ConnectionBanner } from '@/src/api/ConnectionBanner';
import { useShowPart } from '@/src/api/useShow';
import { CompetitionList } from '@/src/competitions/CompetitionList';
import { FinishSection } from '@/src/competitions/hub/FinishSection';
import { GoLiveButton } from '@/src/competitions/hub/GoLiveButton';
import { ParticipantsSection } from '@/src/competitions/hub/ParticipantsSection';
import { RoundsSection } from '@/src/competitions/hub/RoundsSection';
import { WebsiteSection } from '@/src/competitions/hub/WebsiteSection';
import { RoundButton } from '@/src/components/RoundButton';
import { Screen } from '@/src/components/Screen';
import { SplitView } from '@/src/components/SplitView';
import { useIsWide } from '@/src/hooks/useIsWide';

export function HubScreen() {
  const router = useRouter();
  const wide = useIsWide();
  const competition = useShowPart((show) => show.competition);
  const { id, name, date, jurySize, strikeScoring, status } = competition;
  const facts = [formatDate(date), `${jurySize} jurors`, `strikes ${strikeScoring ? 'on' : 'off'}`];
  if (status === 'finished') facts.push('finished');

  const hub = (
    <Screen
      large
      title={name}
      subtitle={facts.join(' · ')}
      banner={<ConnectionBanner />}
      left={wide ? null : undefined}
      right={
        <>
          <RoundButton label="Share" icon="share" onPress={() => router.push(`/competitions/${id}/share`)} />
          <RoundButton label="Edit" onPress={() => router.push(`/competitions/${id}/edit`)} />
        </>
      }
      footer={<GoLiveButton />}
    >
      <RoundsSection />
      <ParticipantsSection />
      <WebsiteSection />
      <FinishSection />
    </Screen>
  );
  return wide ? <SplitView sidebar={<CompetitionList beside={competition} />}>{hub}</SplitView> : hub;
}
