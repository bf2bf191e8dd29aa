import type { Forecast } from '@golden-hour/api-contract';
import type { ReactElement } from 'react';
import { useNowMs } from '../../hooks/use-clock';
import { useServices } from '../../services/services';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { formatForecastCredit } from './forecast-status';

/** Names the provider and the age of `forecast`, and links to its licence. */
export function ForecastCredit({ forecast }: { forecast: Forecast }): ReactElement {
  const { externalLinks } = useServices();
  const creditText = formatForecastCredit(forecast, useNowMs());
  const { licenseUrl } = forecast;
  const caption = (
    <Text variant="caption" color="secondaryText" isCentered>
      {creditText}
    </Text>
  );
  if (licenseUrl === null) return caption;

  return (
    <Touchable role="link" onPress={() => externalLinks.openUrl(licenseUrl)}>
      {caption}
      <Text variant="caption" color="accentText" isCentered>
        Licence
      </Text>
    </Touchable>
  );
}
