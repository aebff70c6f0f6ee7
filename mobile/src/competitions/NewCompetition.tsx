import { competitionInput, parseInput, type CompetitionInput } from '@slam/rules';
import { Redirect } from 'expo-router';
import { useState } from 'react';

import { newId } from '@/src/api/newId';
import { useAccount } from '@/src/api/useAccount';
import { CompetitionFields } from '@/src/competitions/CompetitionFields';
import { Editor } from '@/src/competitions/Editor';
import { toDay } from '@/src/components/days';
import { useForm } from '@/src/hooks/useForm';

export function NewCompetition() {
  const account = useAccount();
  const [blank] = useState(() => ({
    id: newId(),
    name: '',
    date: toDay(new Date()),
    jurySize: 5,
    strikeScoring: true,
  }));
  const form = useForm<CompetitionInput>(blank);
  if (!account) return <Redirect href="/sign-in" />;
  return (
    <Editor
      title="New competition"
      backTo="/"
      form={form}
      save={() => account.client.createCompetition(parseInput(competitionInput, form.values))}
    >
      <CompetitionFields autoFocus form={form} />
    </Editor>
  );
}
