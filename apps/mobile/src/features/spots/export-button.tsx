import { serializeGpx, serializeKml } from '@golden-hour/domain/spot-files';
import { formatCount } from '@golden-hour/domain/units';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services';
import type { Spot } from '../../store/schema';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/scroll-content';
import { Sheet } from '../../ui/sheet';

const FORMATS = [
  {
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
    description: 'For Garmin, OsmAnd and most hiking apps',
    serializeSpots: serializeGpx,
  },
  {
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    description: 'For Google Earth, My Maps and Organic Maps',
    serializeSpots: serializeKml,
  },
];

/** These have a meaning in a path or a URI, or are forbidden by a common file system. */
const RESERVED_CHARACTERS = /[\s\\/:*?"<>|#%.^`[\]{}]+/g;

type ExportProps = { spots: readonly Spot[] };

function getFileStem(spots: readonly Spot[]): string {
  const spotName = spots.length === 1 ? spots[0]?.name : undefined;
  return spotName?.replace(RESERVED_CHARACTERS, ' ').trim() || 'Golden Hour spots';
}

function ExportSheet({ spots, onClose }: ExportProps & { onClose: () => void }): ReactElement {
  const { files } = useServices();
  const [failure, setFailure] = useState<string | null>(null);

  async function shareSpots(format: (typeof FORMATS)[number]): Promise<void> {
    const name = `${getFileStem(spots)}.${format.extension}`;
    const text = format.serializeSpots(spots);
    try {
      await files.shareTextFile({ name, mimeType: format.mimeType, text });
      onClose();
    } catch (error) {
      setFailure(String(error));
    }
  }

  return (
    <Sheet title={`Export ${formatCount(spots.length, 'spot')}`} onClose={onClose}>
      <ScrollContent>
        {failure !== null && (
          <Notice isError title="The file could not be shared" message={failure} />
        )}
        <ListSection footer="Both keep the name, position, elevation, facing direction and time zone.">
          {FORMATS.map((format) => (
            <ListRow
              key={format.extension}
              glyph={Share}
              title={`Share as ${format.extension.toUpperCase()}`}
              subtitle={format.description}
              onPress={() => shareSpots(format)}
            />
          ))}
        </ListSection>
      </ScrollContent>
    </Sheet>
  );
}

export function ExportButton({ label, spots }: ExportProps & { label: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="secondary"
        glyph={Share}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ExportSheet spots={spots} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
