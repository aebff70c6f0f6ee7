import { loginInput, parseInput } from '@slam/rules';
import { Redirect } from 'expo-router';
import { useRef } from 'react';
import { Image, Platform, type TextInput } from 'react-native';

import { GuestReturn } from '@/src/account/GuestReturn';
import { openWebsite } from '@/src/account/openWebsite';
import { useSessions } from '@/src/api/ApiProvider';
import { parseServerAddress } from '@/src/api/serverAddress';
import { Button } from '@/src/components/Button';
import { Callout } from '@/src/components/Callout';
import { Row } from '@/src/components/Row';
import { Screen } from '@/src/components/Screen';
import { Section } from '@/src/components/Section';
import { Text } from '@/src/components/Text';
import { TextField } from '@/src/components/TextField';
import { useForm } from '@/src/hooks/useForm';

const MARK = { width: 44, height: 44, marginLeft: 4, borderRadius: 10 };
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInScreen() {
  const { organizer, serverUrl, expiredEmail, signIn } = useSessions((sessions) => sessions);
  const { values, errors, refusal, busy, set, submit } = useForm({
    email: expiredEmail ?? '',
    password: '',
    server: serverUrl,
  });
  const passwordField = useRef<TextInput>(null);
  if (organizer) return <Redirect href="/" />;

  const installed = Platform.OS !== 'web';
  const send = () => submit(() => signIn({ ...parseInput(loginInput, values), server: values.server }));
  const openSignUp = () =>
    submit(async () => openWebsite(installed ? parseServerAddress(values.server) : serverUrl));

  return (
    <Screen
      large
      title="Slam Scoring"
      subtitle="Sign in to run your show."
      left={<Image aria-hidden source={require('@/assets/favicon.png')} style={MARK} />}
    >
      {expiredEmail && (
        <Callout message="Your session has ended. Sign in again; marks typed here are kept." />
      )}
      <GuestReturn />
      {installed && (
        <TextField
          {...VERBATIM}
          label="Server"
          inputMode="url"
          placeholder="slam.example.org"
          value={values.server}
          error={errors.server}
          onChangeText={(server) => set({ server })}
        />
      )}
      <TextField
        {...VERBATIM}
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        value={values.email}
        error={errors.email}
        onChangeText={(email) => set({ email })}
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <TextField
        {...VERBATIM}
        ref={passwordField}
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        value={values.password}
        error={errors.password}
        onChangeText={(password) => set({ password })}
        onSubmitEditing={send}
      />
      {refusal && !refusal.body.fields && (
        <Text role="alert" variant="callout" color="danger" center>
          {refusal.message}
        </Text>
      )}
      <Button label="Sign in" busy={busy} onPress={send} />
      <Section note="Helping with a show? Open the organizer’s control link: it needs no account.">
        <Row title="Create account on the website" icon="external" tone="accent" onPress={openSignUp} />
      </Section>
    </Screen>
  );
}
