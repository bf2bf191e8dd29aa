import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Compass from 'lucide-react-native/icons/compass';
import Gift from 'lucide-react-native/icons/gift';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { LocationPicker } from '../../components/location-picker/location-picker';
import { usePositionRequest } from '../../hooks/use-position-request';
import type { LocationSelection } from '../../store/schema';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { SunsetIllustration } from './sunset-illustration';

type OnboardingScreenProps = { onSelectLocation: (selection: LocationSelection) => void };

export function OnboardingScreen({ onSelectLocation }: OnboardingScreenProps): ReactElement {
  const position = usePositionRequest((location) =>
    onSelectLocation({ kind: 'device', ...location }),
  );
  const [selectedSource, setSelectedSource] = useState<'device' | 'picker' | null>(null);
  const isPickerOpen =
    selectedSource === 'picker' || (selectedSource === 'device' && position.failure !== null);

  function requestPosition(): void {
    setSelectedSource('device');
    position.startRequest();
  }

  return (
    <Screen>
      <ScrollContent>
        <SunsetIllustration />
        <Text role="heading" variant="title" isCentered>
          Be there when the light is good
        </Text>
        <ListSection>
          <ListRow
            glyph={Sunrise}
            title="When to go"
            subtitle="Golden hour, blue hour, moon and Milky Way"
          />
          <ListRow
            glyph={Compass}
            title="Which way to face"
            subtitle="The sun’s direction and height at any minute"
          />
          <ListRow
            glyph={CloudSun}
            title="Whether it is worth it"
            subtitle="A forecast verdict, with its reasons"
          />
          <ListRow
            glyph={Gift}
            title="Everything is free for three days"
            subtitle="Then choose weekly, yearly or lifetime. No account, and no charge unless you choose one."
          />
        </ListSection>
        <Button
          label="Use my location"
          glyph={LocateFixed}
          isBusy={position.isPending}
          onPress={requestPosition}
        />
        <Button
          label="Choose a place instead"
          variant="secondary"
          onPress={() => setSelectedSource('picker')}
        />
        <Text variant="caption" color="secondaryText" isCentered>
          Light times are worked out on this phone, for exactly where you stand. Your location is
          never linked to you.
        </Text>
      </ScrollContent>
      {isPickerOpen && (
        <LocationPicker
          initialFailure={position.failure}
          onSelect={onSelectLocation}
          onClose={() => setSelectedSource(null)}
        />
      )}
    </Screen>
  );
}
