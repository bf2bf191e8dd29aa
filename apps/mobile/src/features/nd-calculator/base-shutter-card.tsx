import {
  findNearestShutterSpeedSec,
  formatShutterSpeed,
  SHUTTER_SPEEDS_SEC,
} from '@golden-hour/domain/exposure';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../services/services';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Slider } from '../../ui/slider';
import { TextField } from '../../ui/text-field';
import type { ParsedField } from '../../ui/use-parsed-field';

export const DEFAULT_BASE_EXPOSURE_SEC = 1 / 60;
const LAST_SPEED_INDEX = SHUTTER_SPEEDS_SEC.length - 1;

/** The metered shutter speed, typed or chosen from the camera's third-stop scale. */
export function BaseShutterCard({ field }: { field: ParsedField<number> }): ReactElement {
  const { haptics } = useServices();
  const baseExposureSec = field.result.ok ? field.result.value : DEFAULT_BASE_EXPOSURE_SEC;
  const speedIndex = SHUTTER_SPEEDS_SEC.indexOf(findNearestShutterSpeedSec(baseExposureSec));

  function selectSpeed(index: number): void {
    const speedText = formatShutterSpeed(SHUTTER_SPEEDS_SEC[index] ?? baseExposureSec);
    if (speedText === field.text) return;
    haptics.playTick();
    field.setText(speedText);
  }

  return (
    <Card>
      <TextField
        label="Shutter speed without filters"
        hint={'Type 1/60, 0.5 or 2", or slide in thirds of a stop.'}
        // Android's numeric keyboard has no slash.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
        autoCapitalize="none"
        selectTextOnFocus
        {...field.inputProps}
      />
      <Row gap="none">
        <IconButton
          label="A third of a stop faster"
          glyph={Minus}
          isDisabled={speedIndex === 0}
          onPress={() => selectSpeed(speedIndex - 1)}
        />
        <Column isFlexible>
          <Slider
            label="Shutter speed scale"
            valueText={formatShutterSpeed(baseExposureSec)}
            value={speedIndex}
            min={0}
            max={LAST_SPEED_INDEX}
            step={1}
            onChange={selectSpeed}
          />
        </Column>
        <IconButton
          label="A third of a stop slower"
          glyph={Plus}
          isDisabled={speedIndex === LAST_SPEED_INDEX}
          onPress={() => selectSpeed(speedIndex + 1)}
        />
      </Row>
    </Card>
  );
}
