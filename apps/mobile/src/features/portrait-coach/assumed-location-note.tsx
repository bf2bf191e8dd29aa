import type { GeoLocation } from '@golden-hour/domain/geo';
import type { ReactElement } from 'react';
import { usePositionRequest } from '../../hooks/use-position-request';
import type { PositionFailure } from '../../services/geolocation';
import { useServices } from '../../services/services';
import { TextButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const FAILURE_TEXTS: Record<PositionFailure, string> = {
  denied: 'Location access is off.',
  disabled: 'Location services are off.',
  unavailable: 'Your position was not found.',
};

type AssumedLocationNoteProps = { name: string; onFound: (position: GeoLocation) => void };

export function AssumedLocationNote({ name, onFound }: AssumedLocationNoteProps): ReactElement {
  const { externalLinks } = useServices();
  const { isPending, failure, startRequest } = usePositionRequest(onFound);
  return (
    <Row gap="md">
      <Column gap="none" isFlexible>
        <Text variant="caption" color="secondaryText">
          Assuming you are at {name}
        </Text>
        {failure && (
          <Text role="alert" variant="caption" color="skip">
            {FAILURE_TEXTS[failure]}
          </Text>
        )}
      </Column>
      {failure === 'denied' ? (
        <TextButton label="Open Settings" onPress={externalLinks.openAppSettings} />
      ) : (
        <TextButton label={isPending ? 'Locating…' : 'Locate me'} onPress={startRequest} />
      )}
    </Row>
  );
}
