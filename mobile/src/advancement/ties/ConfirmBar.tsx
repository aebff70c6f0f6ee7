import { getTieGroup, type ResolutionInput, type Show, type TieGroup } from '@slam/rules';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import type { TiePreview } from '@/src/advancement/ties/draft';
import { excessOfSharing, tieOutcome } from '@/src/advancement/ties/words';
import { useIsOffline, useRole } from '@/src/api/useShow';
import { Button } from '@/src/components/Button';
import { Separator } from '@/src/components/Separator';
import { Text } from '@/src/components/Text';

type Props = {
  tie: TieGroup;
  preview: TiePreview;
  busy: boolean;
  onConfirm: (input: ResolutionInput, after: Show) => void;
};

/** Says in words what Confirm will do, where it stays in view however long the method's list is. */
export function ConfirmBar({ tie, preview, busy, onConfirm }: Props) {
  const offline = useIsOffline();
  const role = useRole();
  const { input, after, obstacle } = preview;
  const excess = after && input.exceedAdvanceCount ? `${excessOfSharing(after, tie)}.` : null;
  return (
    <>
      <View style={styles.rule}>
        <Separator />
      </View>
      {after && (
        <Text testID="tie-preview" aria-live="polite" variant="headline" center numberOfLines={3}>
          {excess ?? tieOutcome(after, getTieGroup(after, tie.id))}
        </Text>
      )}
      <Button
        label="Confirm"
        busy={busy}
        disabled={offline}
        disabledReason={obstacle ?? (excess && role === 'guest' ? 'The organizer must confirm that.' : null)}
        onPress={() => after && onConfirm(input, after)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rule: { marginTop: -8, marginBottom: 2, marginHorizontal: -layout.gutter },
});
