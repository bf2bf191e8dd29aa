import { BODY_NAMES, type CelestialBody } from '@golden-hour/domain/astronomy';
import type { ReactElement } from 'react';
import { SegmentedControl } from '../../ui/segmented-control';

const OPTIONS = (['sun', 'moon'] as const).map((value) => ({ value, label: BODY_NAMES[value] }));

type BodySelectorProps = { value: CelestialBody; onChange: (body: CelestialBody) => void };

export function BodySelector(props: BodySelectorProps): ReactElement {
  return <SegmentedControl label="Sun or moon" options={OPTIONS} {...props} />;
}
