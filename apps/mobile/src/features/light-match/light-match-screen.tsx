import { router, useLocalSearchParams } from 'expo-router';
import Image from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { SavedTargetList } from '../../components/light-targets/saved-target-list';
import { PlanningHeader } from '../../components/planning-header';
import { lightTargetsTable } from '../../store/schema';
import { useRow } from '../../store/store-hooks';
import { Button, TextButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { LightMatchResults } from './light-match-results';
import { PhotoLightCard } from './photo-light-card';
import { PhotoSearch, type CorrectedPhoto } from './photo-search';
import { usePhotoPicker } from './use-photo-picker';

/** Shows the saved target that the route's `targetId` names, until the user picks a photo. */
export function LightMatchScreen(): ReactElement {
  const { targetId } = useLocalSearchParams<{ targetId?: string }>();
  const savedTarget = useRow(lightTargetsTable, targetId ?? null);
  const [photo, setPhoto] = useState<CorrectedPhoto | null>(null);
  const { isBusy, errorMessage, pickPhoto } = usePhotoPicker((analyzedPhoto) => {
    setPhoto({ ...analyzedPhoto, corrections: {} });
    router.setParams({ targetId: undefined });
  });

  function renderContent(): ReactElement {
    if (savedTarget) {
      const photoCard = (
        <PhotoLightCard target={savedTarget} thumbnailUri={null}>
          <TextButton label="Another photo" onPress={pickPhoto} />
        </PhotoLightCard>
      );
      return <LightMatchResults target={savedTarget} photoCard={photoCard} />;
    }
    if (photo) return <PhotoSearch photo={photo} onChange={setPhoto} onPickAnother={pickPhoto} />;
    return (
      <ScrollContent>
        <EmptyState
          glyph={Image}
          title="Find that light again"
          message="Pick a favourite photo to see the days and minutes when the sun stands the same way here. The photo never leaves this phone."
        >
          <Button label="Choose a photo" isBusy={isBusy} onPress={pickPhoto} />
        </EmptyState>
        <SavedTargetList />
      </ScrollContent>
    );
  }

  const header = (
    <>
      <PlanningHeader />
      {errorMessage !== null && <Notice isError message={errorMessage} />}
    </>
  );
  return (
    <Screen title="Light Match" header={header}>
      {renderContent()}
    </Screen>
  );
}
