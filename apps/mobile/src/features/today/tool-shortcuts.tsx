import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOOLS } from '../../components/tools';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SectionTitle } from '../../ui/list-section';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export function ToolShortcuts(): ReactElement {
  const colors = useColors();
  return (
    <Column gap="sm">
      <SectionTitle>Tools</SectionTitle>
      <Row isWrapping>
        {TOOLS.map(({ title, glyph, href }) => (
          <Touchable
            key={title}
            aria-label={`Open ${title}`}
            onPress={() => router.navigate(href, { withAnchor: true })}
            style={[styles.shortcut, { backgroundColor: colors.surface }]}
          >
            <Row>
              <Icon glyph={glyph} color="accentText" />
              <Text>{title}</Text>
            </Row>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexBasis: '45%',
    flexGrow: 1,
    alignSelf: 'stretch',
    padding: spacing.md,
    borderRadius: radius.control,
  },
});
