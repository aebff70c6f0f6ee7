import type { ShareLink } from '@slam/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { openWebsite } from '@/src/account/openWebsite';
import { useWrite } from '@/src/api/useWrite';
import { useDialogs } from '@/src/components/dialogs/Dialogs';
import { useNotice } from '@/src/components/Notices';
import { Row } from '@/src/components/Row';
import { Section } from '@/src/components/Section';
import { Text } from '@/src/components/Text';
import { QrCode } from '@/src/sharing/QrCode';
import { hasShareSheet, shareLink } from '@/src/sharing/shareSheet';

const WORDS = {
  projector: {
    title: 'Projector link',
    note: 'Open it on the laptop at the projector, and enter the PIN there.',
    warning: 'Every projector on the old link is disconnected, and needs the new link and its new PIN.',
  },
  control: {
    title: 'Control link',
    note: 'For hosts and tech crew. Anyone who has it can run the show, without an account.',
    warning: 'Everyone on the old link loses control of the show at once.',
  },
};

type Props = { link: ShareLink; regenerate: () => Promise<void> };

export function LinkSection({ link: { kind, url, pin }, regenerate }: Props) {
  const dialogs = useDialogs();
  const notify = useNotice();
  const { run, busy } = useWrite();
  // The control link needs no PIN, so a glance or a camera from the audience must not catch it.
  const [visible, setVisible] = useState(kind === 'projector');
  const { title, note, warning } = WORDS[kind];
  const name = title.toLowerCase();

  async function confirmRegeneration() {
    const question = {
      title: `Regenerate the ${name}?`,
      message: warning,
      confirmLabel: 'Regenerate',
      destructive: true,
    };
    if ((await dialogs.confirm(question)) && (await run(regenerate)))
      notify(`The ${name} is new. The old one no longer works.`, { tone: 'info' });
  }

  const share = () =>
    shareLink(url).catch((error: Error) => notify(`Could not share the link: ${error.message}`));
  return (
    <Section title={title} note={note}>
      {visible ? (
        <View style={styles.link}>
          <QrCode value={url} label={`QR code of the ${name}`} />
          <Text
            selectable
            center
            variant="footnote"
            color="secondary"
            testID={`${kind}-url`}
            style={styles.url}
          >
            {url}
          </Text>
        </View>
      ) : (
        <Row title="Show link and QR code" icon="qr" tone="accent" onPress={() => setVisible(true)} />
      )}
      {pin && (
        <Row
          title="PIN"
          trailing={
            <Text selectable variant="title" testID="pin" style={styles.pin}>
              {pin}
            </Text>
          }
        />
      )}
      {kind === 'projector' && (
        <Row title="Open on this device" icon="projector" tone="accent" onPress={() => openWebsite(url)} />
      )}
      {hasShareSheet() && <Row title={`Send ${name}`} icon="share" tone="accent" onPress={share} />}
      <Row
        title={`Regenerate ${name}`}
        icon="reset"
        tone="danger"
        disabled={busy}
        onPress={confirmRegeneration}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: layout.gutter, paddingTop: 4, paddingBottom: 12 },
  url: { alignSelf: 'stretch' },
  pin: { letterSpacing: 4, fontVariant: ['tabular-nums'] },
});
