import { AccessoryWidgetBackground, HStack, Image, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  truncationMode,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { IosWidgetProps } from './ios-widget-props';

/** The inline, circular and rectangular widgets, in the colour that the Lock Screen gives them. */
export function IosLockScreenWidget(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { locationText, entry, finalEntry } = props;
  const containerStyle = [minimumScaleFactor(0.6), containerBackground('#00000000', 'widget')];

  if (!entry) {
    return (
      <ZStack modifiers={containerStyle}>
        <Text modifiers={[multilineTextAlignment('center')]}>
          {finalEntry?.title ?? 'Open Golden Hour'}
        </Text>
      </ZStack>
    );
  }

  const { sun, nextLight } = entry;
  // An inline widget is one `Text`, and the extension cannot put a timer inside a sentence.
  if (environment.widgetFamily === 'accessoryInline') {
    return (
      <ZStack modifiers={containerStyle}>
        <Text>
          {sun.label} {sun.timeText}
        </Text>
      </ZStack>
    );
  }

  const valueStyle = [font({ textStyle: 'footnote', weight: 'bold' }), monospacedDigit()];
  const { timer } = sun;
  const sunValue = timer ? (
    <Text
      timerInterval={{ lower: new Date(timer.startMs), upper: new Date(timer.endMs) }}
      modifiers={valueStyle}
    />
  ) : (
    <Text modifiers={valueStyle}>{sun.timeText}</Text>
  );

  if (environment.widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={containerStyle}>
        <AccessoryWidgetBackground />
        <VStack
          spacing={0}
          modifiers={[lineLimit(1), multilineTextAlignment('center'), padding({ all: 4 })]}
        >
          <Image systemName={sun.isUp ? 'sunset.fill' : 'sunrise.fill'} size={15} />
          {sunValue}
        </VStack>
      </ZStack>
    );
  }

  const listStyle = [
    font({ textStyle: 'caption2' }),
    lineLimit(1),
    frame({ maxWidth: Infinity, alignment: 'leading' }),
  ];
  return (
    <VStack alignment="leading" spacing={0} modifiers={listStyle.concat(containerStyle)}>
      <HStack spacing={4}>
        <Text modifiers={valueStyle}>{timer?.label ?? sun.label}</Text>
        {sunValue}
      </HStack>
      <Text>
        {nextLight ? `${nextLight.window.name} · ${nextLight.dayText}` : 'No good light forecast'}
      </Text>
      <Text>{nextLight?.window.timeText}</Text>
      <Text modifiers={[truncationMode('middle')]}>{locationText}</Text>
    </VStack>
  );
}
