import {
  formatSunPosition,
  getGeometricAltitudeDeg,
  getLightPhase,
  LIGHT_PHASE_NAMES,
} from '@golden-hour/domain/astronomy';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { LightTargetFields } from '../../components/light-targets/save-target-button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useThemeName } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';

type PhotoLightCardProps = {
  target: LightTargetFields;
  thumbnailUri: string | null;
  /** Text buttons. */
  children: ReactNode;
};

export function PhotoLightCard({
  target,
  thumbnailUri,
  children,
}: PhotoLightCardProps): ReactElement {
  const isNightVisionOn = useThemeName() === 'red';
  const { altitudeDeg, warmthK } = target;
  const phase = getLightPhase(getGeometricAltitudeDeg(altitudeDeg));
  return (
    <Card>
      <Row gap="md">
        {thumbnailUri !== null && !isNightVisionOn && (
          <Image alt="Your photo" source={{ uri: thumbnailUri }} style={styles.thumbnail} />
        )}
        <Column gap="none" isFlexible>
          <Text variant="heading">Your photo: {LIGHT_PHASE_NAMES[phase].toLowerCase()}</Text>
          <Text color="secondaryText">{formatSunPosition(target)}</Text>
          {warmthK !== null && <Text color="secondaryText">Warmth about {warmthK} K</Text>}
        </Column>
      </Row>
      <Row isSpread isWrapping style={styles.actions}>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: radius.control },
  actions: { marginVertical: -spacing.sm, rowGap: 0 },
});
