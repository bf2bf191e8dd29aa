import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../services/date-time-picker';
import { useColors, useThemeName } from '../ui/theme';
import { radius, spacing } from '../ui/tokens';
import { formatPickerValue, parsePickerValue } from './picker-values';

export function NativeDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const themeName = useThemeName();
  const insets = useSafeAreaInsets();
  const [date, setDate] = useState(() => parsePickerValue(mode, value));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
        onPress={onCancel}
      />
      <View
        style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
      >
        <View style={styles.toolbar}>
          <Button title="Cancel" color={colors.secondaryText} onPress={onCancel} />
          <Button
            title="Done"
            color={colors.accentText}
            onPress={() => onConfirm(formatPickerValue(mode, date))}
          />
        </View>
        <DateTimePicker
          mode={mode}
          value={date}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={themeName === 'light' ? 'light' : 'dark'}
          accentColor={colors.accentText}
          textColor={colors.text}
          onValueChange={(_event, changedDate) => setDate(changedDate)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0 },
  panel: { marginTop: 'auto', borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
  picker: { alignSelf: 'center' },
});
