import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { Card } from '../ui/card';
import { Column, Row } from '../ui/layout';
import { CompassRose } from './compass-rose';

type CompassCardProps = PropsWithChildren<ComponentProps<typeof CompassRose>>;

/** A compass rose, with `children` that say the same in words. */
export function CompassCard({ children, ...roseProps }: CompassCardProps): ReactElement {
  return (
    <Card>
      <Row gap="lg">
        <CompassRose {...roseProps} />
        <Column gap="xs" isFlexible>
          {children}
        </Column>
      </Row>
    </Card>
  );
}
