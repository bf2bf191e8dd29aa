import { Card } from '@golden-hour/mobile/src/ui/card';
import { useColors } from '@golden-hour/mobile/src/ui/theme';
import { spacing } from '@golden-hour/mobile/src/ui/tokens';
import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

/** The frame of every fake that replaces a system dialog. */
export function DialogFrame({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const colors = useColors();
  return (
    <Modal transparent>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Card title={title}>{children}</Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.xl },
});
