import { formatCount } from '@golden-hour/domain/units';
import Mountain from 'lucide-react-native/icons/mountain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services';
import { deleteHorizonProfile } from '../../store/horizon-profiles';
import type { HorizonProfile } from '../../store/schema';
import { useStore } from '../../store/store-hooks';
import { IconButton, TextButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { ScrollContent } from '../../ui/scroll-content';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const SOURCE_DETAILS = {
  measured: { glyph: ScanLine, title: 'Your scan', removalLabel: 'Remove your scan' },
  terrain: {
    glyph: Mountain,
    title: 'Terrain horizon',
    removalLabel: 'Remove the terrain horizon',
  },
};

function CreditsButton({ credits }: { credits: string[] }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TextButton label="Credits" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Terrain data" onClose={() => setIsSheetOpen(false)}>
          <ScrollContent>
            {credits.map((credit) => (
              <Text key={credit} color="secondaryText">
                {credit}
              </Text>
            ))}
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}

/** A saved profile, with its credit and a way to remove it. */
export function HorizonProfileRow({ profile }: { profile: HorizonProfile }): ReactElement {
  const { dialogs } = useServices();
  const store = useStore();
  const { glyph, title, removalLabel } = SOURCE_DETAILS[profile.source];
  const [creditSummary, ...credits] = profile.attribution?.split('\n') ?? [];

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `${removalLabel}?`,
      message: 'The times and reminders of this spot will no longer use it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) deleteHorizonProfile(store, profile);
  }

  return (
    <ListRow
      glyph={glyph}
      title={title}
      subtitle={creditSummary ?? formatCount(profile.points.length, 'point')}
      accessory={
        <>
          {credits.length > 0 && <CreditsButton credits={credits} />}
          <IconButton
            label={removalLabel}
            glyph={Trash}
            color="secondaryText"
            onPress={confirmRemoval}
          />
        </>
      }
    />
  );
}
