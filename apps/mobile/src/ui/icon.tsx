import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TextColorName } from './colors';
import { useColors } from './theme';
import { ICON_SIZE } from './tokens';

/** Import each glyph from `lucide-react-native/icons/<name>`: Metro bundles all of a barrel file. */
export type Glyph = LucideIcon;

type IconProps = { glyph: Glyph; color?: TextColorName | 'onAccent'; size?: number };

/** A decorative icon. The control around it carries the label. */
export function Icon({
  glyph: GlyphView,
  color = 'secondaryText',
  size = ICON_SIZE,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphView color={colors[color]} size={size} />
    </View>
  );
}
