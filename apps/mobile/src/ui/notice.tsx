import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { TextButton } from './button';
import { Card } from './card';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

type NoticeProps = {
  title?: string;
  message: string;
  isError?: boolean;
  glyph?: Glyph;
  action?: { label: string; onPress: () => void };
};

/** A message between other content, with at most one action. */
export function Notice({ title, message, isError, glyph, action }: NoticeProps): ReactElement {
  const defaultGlyph = isError ? TriangleAlert : Info;
  return (
    <Card>
      <Row gap="md" isTopAligned>
        <Icon glyph={glyph ?? defaultGlyph} color={isError ? 'skip' : 'accentText'} />
        <Column gap="none" isFlexible>
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text
            role={isError ? 'alert' : undefined}
            color={title === undefined ? 'text' : 'secondaryText'}
          >
            {message}
          </Text>
          {action && <TextButton {...action} />}
        </Column>
      </Row>
    </Card>
  );
}
