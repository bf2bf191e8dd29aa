import {
  F_NUMBERS,
  formatFNumber,
  formatFocalLength,
  formatLens,
  formatShutterSpeed,
  getSlowestHandheldShutterSec,
  MAX_WIDEST_F_NUMBER,
} from '@golden-hour/domain/exposure';
import Aperture from 'lucide-react-native/icons/aperture';
import { useState, type ReactElement } from 'react';
import { lensSetting } from '../../store/schema';
import { useSetting } from '../../store/store-hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ScrollContent } from '../../ui/scroll-content';
import { Sheet } from '../../ui/sheet';
import { Slider } from '../../ui/slider';
import { Text } from '../../ui/text';

const FOCAL_LENGTHS_MM = [
  16, 20, 24, 28, 35, 40, 50, 60, 70, 85, 105, 135, 150, 200, 300, 400, 600,
];
const WIDEST_F_NUMBERS = F_NUMBERS.filter((fNumber) => fNumber <= MAX_WIDEST_F_NUMBER);

type ScaleCardProps = {
  title: string;
  hint: string;
  scale: readonly number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
};

function ScaleCard({
  title,
  hint,
  scale,
  value,
  formatValue,
  onChange,
}: ScaleCardProps): ReactElement {
  return (
    <Card title={title} detail={<Text variant="title">{formatValue(value)}</Text>}>
      <Slider
        label={title}
        valueText={formatValue(value)}
        value={scale.findIndex((scaleValue) => scaleValue >= value)}
        min={0}
        max={scale.length - 1}
        step={1}
        onChange={(index) => onChange(scale[index] ?? value)}
      />
      <Text color="secondaryText">{hint}</Text>
    </Card>
  );
}

/** Names the user's lens, and opens a sheet that saves each change at once. */
export function LensButton(): ReactElement {
  const [lens, setLens] = useSetting(lensSetting);
  const [isOpen, setIsOpen] = useState(false);
  const slowestText = formatShutterSpeed(getSlowestHandheldShutterSec(lens));
  return (
    <>
      <Button
        label={formatLens(lens)}
        glyph={Aperture}
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Your lens" onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <Text color="secondaryText">
              The coach will suggest nothing wider than {formatFNumber(lens.widestFNumber)} or
              slower than {slowestText}.
            </Text>
            <ScaleCard
              title="Focal length"
              hint="In full-frame terms. Multiply by 1.5 for APS-C, or by 2 for Micro Four Thirds."
              scale={FOCAL_LENGTHS_MM}
              value={lens.focalLengthMm}
              formatValue={formatFocalLength}
              onChange={(focalLengthMm) => setLens({ ...lens, focalLengthMm })}
            />
            <ScaleCard
              title="Widest aperture"
              hint="The lowest f-number that the lens has at this focal length."
              scale={WIDEST_F_NUMBERS}
              value={lens.widestFNumber}
              formatValue={formatFNumber}
              onChange={(widestFNumber) => setLens({ ...lens, widestFNumber })}
            />
            <Button label="Done" onPress={() => setIsOpen(false)} />
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
