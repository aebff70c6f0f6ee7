import { formatDate, type Competition } from '@slam/rules';
import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { AccountButton } from '@/src/account/AccountButton';
import { GuestReturn } from '@/src/account/GuestReturn';
import { useCompetitions } from '@/src/api/useAccount';
import { hubOf } from '@/src/competitions/routes';
import { StatusBadge } from '@/src/competitions/StatusBadge';
import { Callout } from '@/src/components/Callout';
import { RoundButton } from '@/src/components/RoundButton';
import { Row } from '@/src/components/Row';
import { Screen } from '@/src/components/Screen';
import { Section } from '@/src/components/Section';
import { EmptyState, ErrorState, LoadingState } from '@/src/components/States';

type Props = {
  /** The competition whose hub is open beside the list. */
  beside?: Competition;
};

export function CompetitionList({ beside }: Props) {
  const router = useRouter();
  const { data, error, isFetching, refetch } = useCompetitions();
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const create = () => router.push('/competitions/new');
  function open(id: string) {
    if (id === beside?.id) return;
    // `replace` would act inside the open competition's own stack, and keep its id.
    if (beside) router.dismissTo('/');
    router.push(hubOf(id));
  }
  const competitions = data?.map((competition) => (competition.id === beside?.id ? beside : competition));

  return (
    <Screen
      large
      title="Competitions"
      sidebar={Boolean(beside)}
      left={<AccountButton />}
      right={<RoundButton label="New" text="New" icon="add" onPress={create} />}
    >
      <GuestReturn />
      {competitions && error && <Callout message={`${error.message} This list may be out of date.`} />}
      {!competitions &&
        (error && !isFetching ? <ErrorState message={error.message} onRetry={refetch} /> : <LoadingState />)}
      {competitions?.length === 0 && (
        <EmptyState
          icon="performer"
          message="No competitions yet. Create your first."
          action={{ label: 'Create a competition', onPress: create }}
        />
      )}
      {competitions && competitions.length > 0 && (
        <Section>
          {competitions.map(({ id, name, date, status }) => (
            <Row
              key={id}
              chevron
              title={name}
              subtitle={formatDate(date)}
              selected={id === beside?.id}
              trailing={<StatusBadge status={status} />}
              onPress={() => open(id)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
