import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { LensButton } from './lens-button';

type CoachPanelProps = { mainButton: ReactNode; children: ReactNode };

/** Lies over the bottom of the camera image. Its content scrolls, and its buttons stay in place. */
export function CoachPanel({ mainButton, children }: CoachPanelProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Column
      style={[
        styles.panel,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <Row isWrapping style={styles.buttons}>
        <LensButton />
        <Column style={styles.mainButton}>{mainButton}</Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '60%',
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  buttons: { paddingHorizontal: spacing.lg },
  mainButton: { flexGrow: 1 },
});
