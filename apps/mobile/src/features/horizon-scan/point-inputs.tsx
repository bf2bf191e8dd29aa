import {
  formatAltitude,
  formatBearing,
  type Direction,
  type GeoLocation,
} from '@golden-hour/domain/geo';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { CameraDirectionInput } from '../../components/camera/camera-direction-input';
import { DirectionSheet } from '../../components/direction-sheet';
import { Button, IconButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { ScrollContent } from '../../ui/scroll-content';
import { Sheet } from '../../ui/sheet';
import { ProfilePreview } from './profile-preview';
import type { ProfileDraft } from './use-profile-draft';

type OpenSheet = { kind: 'camera' } | { kind: 'form'; editedPoint?: Direction };

/** Adds, edits and deletes the points of `draft`. */
export function PointInputs({
  location,
  draft,
}: {
  location: GeoLocation;
  draft: ProfileDraft;
}): ReactElement {
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function submitTypedPoint(point: Direction, editedPoint?: Direction): void {
    draft.addPoint(point, editedPoint);
    closeSheet();
  }

  return (
    <>
      <ListSection>
        <ListRow
          glyph={Camera}
          title="Scan with the camera"
          subtitle="Sweep along the ridge or the rooftops, and mark each peak and dip"
          onPress={() => setOpenSheet({ kind: 'camera' })}
        />
        <ListRow
          glyph={Keyboard}
          title="Type a point"
          onPress={() => setOpenSheet({ kind: 'form' })}
        />
      </ListSection>
      {draft.points.length > 0 && (
        <ListSection title="Points">
          {draft.points.map((point) => (
            <ListRow
              key={point.azimuthDeg}
              title={formatBearing(point.azimuthDeg)}
              value={formatAltitude(point.altitudeDeg)}
              onPress={() => setOpenSheet({ kind: 'form', editedPoint: point })}
              accessory={
                <IconButton
                  label={`Delete the point at ${formatBearing(point.azimuthDeg)}`}
                  glyph={X}
                  color="secondaryText"
                  onPress={() => draft.deletePoint(point)}
                />
              }
            />
          ))}
        </ListSection>
      )}
      {openSheet?.kind === 'camera' && (
        <Sheet title="Aim at the ridge" onClose={closeSheet}>
          <ScrollContent>
            <CameraDirectionInput
              location={location}
              submitLabel="Mark this point"
              onSubmit={draft.addPoint}
            />
            <ProfilePreview draft={draft} />
            <Button label="Finish the scan" variant="secondary" onPress={closeSheet} />
          </ScrollContent>
        </Sheet>
      )}
      {openSheet?.kind === 'form' && (
        <DirectionSheet
          title="Point on the ridge"
          initialDirection={openSheet.editedPoint}
          submitLabel="Use this point"
          onSubmit={(point) => submitTypedPoint(point, openSheet.editedPoint)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
