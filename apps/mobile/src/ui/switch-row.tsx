import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ListRow, type ListRowProps } from './list-row';
import { useColors } from './theme';

type SwitchRowProps = Omit<ListRowProps, 'accessory'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const accessory = (
    <Switch
      // On iOS, `Switch` ignores `aria-label`.
      accessibilityLabel={rowProps.title}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ false: colors.border, true: colors.accent }}
      thumbColor={isOn ? colors.surface : colors.secondaryText}
      ios_backgroundColor={colors.border}
    />
  );
  return <ListRow {...rowProps} accessory={accessory} />;
}
