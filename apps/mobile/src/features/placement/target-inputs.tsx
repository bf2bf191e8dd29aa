import type { Direction } from '@golden-hour/domain/geo';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { CameraDirectionInput } from '../../components/camera/camera-direction-input';
import { DirectionSheet } from '../../components/direction-sheet';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import type { LightTarget } from '../../store/schema';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { ScrollContent } from '../../ui/scroll-content';
import { Sheet } from '../../ui/sheet';
import { SubjectTargetSheet } from './subject/subject-target-sheet';

const SUBMIT_LABEL = 'Find the dates';

export type TargetDirection = Direction & Pick<LightTarget, 'source'>;

type TargetInputsProps = {
  previousDirection?: Direction;
  onSubmit: (target: TargetDirection) => void;
};

/** The ways to choose a point in the sky. */
export function TargetInputs({ previousDirection, onSubmit }: TargetInputsProps): ReactElement {
  const location = useSelectedLocation();
  const [openSource, setOpenSource] = useState<LightTarget['source'] | null>(null);
  const closeSheet = (): void => setOpenSource(null);

  return (
    <>
      <ListSection title="Where do you want it?">
        <ListRow
          glyph={Camera}
          title="Aim with the camera"
          subtitle="When you are standing there"
          onPress={() => setOpenSource('camera')}
        />
        <ListRow
          glyph={MapPin}
          title="Pick a subject on the map"
          subtitle="The most exact, and it works from home"
          onPress={() => setOpenSource('map')}
        />
        <ListRow
          glyph={Keyboard}
          title="Type direction and height"
          subtitle="In degrees"
          onPress={() => setOpenSource('manual')}
        />
      </ListSection>
      <ListSection>
        <ListRow
          glyph={Footprints}
          title="Free to move?"
          subtitle="Keep the date, and find where to stand instead"
          onPress={() => router.push('/tools/viewpoint')}
        />
      </ListSection>
      {openSource === 'map' && (
        <SubjectTargetSheet
          submitLabel={SUBMIT_LABEL}
          onSubmit={(direction) => onSubmit({ ...direction, source: 'map' })}
          onClose={closeSheet}
        />
      )}
      {openSource === 'camera' && (
        <Sheet title="Aim at the point" onClose={closeSheet}>
          <ScrollContent>
            <CameraDirectionInput
              location={location}
              submitLabel={SUBMIT_LABEL}
              onSubmit={onSubmit}
            />
          </ScrollContent>
        </Sheet>
      )}
      {openSource === 'manual' && (
        <DirectionSheet
          title="Type the point"
          initialDirection={previousDirection}
          submitLabel={SUBMIT_LABEL}
          onSubmit={(direction) => onSubmit({ ...direction, source: 'manual' })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
