import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAutoSave } from '../../store/store-hooks';
import { Notice } from '../../ui/notice';
import { useColors } from '../../ui/theme';

export function SaveFailureBanner(): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const autoSave = useAutoSave();
  const failure = useSyncExternalStore(autoSave.subscribe, autoSave.getFailure);
  if (failure === null) return null;

  const causeText = /disk is full/i.test(failure) ? 'This phone’s storage is full' : failure;
  return (
    <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
      <Notice
        isError
        title="Your latest changes are not saved"
        message={`${causeText}. They are kept while the app stays open.`}
        action={{ label: 'Save again', onPress: autoSave.flushChanges }}
      />
    </View>
  );
}
