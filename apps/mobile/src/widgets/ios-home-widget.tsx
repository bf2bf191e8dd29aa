import { HStack, Image, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  tint,
  truncationMode,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { IosWidgetProps } from './ios-widget-props';

/** The small and the medium widget. See `IosWidgetProps` for why it is one function. */
export function IosHomeWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { colors, locationText, entry, finalEntry } = props;
  const isSmall = environment.widgetFamily === 'systemSmall';
  const captionFont = font({ textStyle: 'caption' });
  const labelFont = font({ textStyle: 'footnote', weight: 'semibold' });
  const fillFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });

  if (!colors) {
    return (
      <VStack
        modifiers={[containerBackground({ type: 'hierarchical', style: 'quinary' }, 'widget')]}
      >
        <Text modifiers={[labelFont]}>Open Golden Hour</Text>
      </VStack>
    );
  }

  const gradient = containerBackground(
    {
      type: 'linearGradient',
      colors: [colors.gradientTop, colors.background],
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 0, y: 1 },
    },
    'widget',
  );
  // iOS 16 has neither content margins nor container backgrounds.
  const backdrop = environment.widgetContentMargins
    ? [gradient]
    : [padding({ all: 16 }), background(colors.background)];
  const containerStyle = [minimumScaleFactor(0.7), foregroundStyle(colors.text), fillFrame].concat(
    backdrop,
  );
  const secondaryStyle = [
    captionFont,
    foregroundStyle(colors.secondaryText),
    truncationMode('middle'),
  ];

  if (!entry) {
    return (
      <VStack alignment="leading" spacing={4} modifiers={containerStyle}>
        <Text modifiers={[font({ textStyle: 'headline' })]}>{finalEntry?.title}</Text>
        <Text modifiers={secondaryStyle}>{finalEntry?.message}</Text>
      </VStack>
    );
  }

  const { sun, nextLight } = entry;
  const timerInterval = sun.timer && {
    lower: new Date(sun.timer.startMs),
    upper: new Date(sun.timer.endMs),
  };
  const valueStyle = [font({ size: isSmall ? 28 : 36, weight: 'bold' }), monospacedDigit()];
  const sunSummary = (
    <VStack alignment="leading" spacing={0} modifiers={[lineLimit(1)]}>
      <Text modifiers={secondaryStyle}>{locationText}</Text>
      <HStack spacing={4}>
        <Image
          systemName={sun.isUp ? 'sunset.fill' : 'sunrise.fill'}
          size={12}
          color={colors.golden}
        />
        <Text modifiers={[labelFont]}>{sun.timer?.label ?? sun.label}</Text>
      </HStack>
      {/* `Text` shows its children only without a `timerInterval`. */}
      <Text timerInterval={timerInterval} modifiers={valueStyle}>
        {sun.timeText}
      </Text>
    </VStack>
  );

  const verdict = nextLight?.window.verdict;
  const lightSummary = nextLight ? (
    <VStack alignment="leading" spacing={isSmall ? 0 : 4} modifiers={[lineLimit(1)]}>
      <Text modifiers={[labelFont, foregroundStyle(colors[nextLight.window.phase])]}>
        {nextLight.window.name} · {nextLight.dayText}
      </Text>
      <Text modifiers={[isSmall ? labelFont : font({ size: 22, weight: 'bold' })]}>
        {nextLight.window.timeText}
      </Text>
      {verdict && (
        <Text modifiers={[captionFont, foregroundStyle(colors[verdict.label])]}>
          {verdict.text}
        </Text>
      )}
    </VStack>
  ) : (
    <Text modifiers={secondaryStyle}>No good light forecast</Text>
  );

  if (isSmall) {
    return (
      <VStack alignment="leading" spacing={0} modifiers={containerStyle}>
        {sunSummary}
        <Spacer minLength={0} />
        {lightSummary}
      </VStack>
    );
  }
  return (
    <HStack spacing={16} modifiers={containerStyle}>
      <VStack alignment="leading" spacing={4} modifiers={[fillFrame]}>
        {sunSummary}
        {timerInterval && (
          <ProgressView
            timerInterval={timerInterval}
            modifiers={[tint(colors.golden), labelsHidden()]}
          />
        )}
        <Text modifiers={secondaryStyle}>{sun.horizonText}</Text>
      </VStack>
      <ZStack modifiers={[fillFrame]}>{lightSummary}</ZStack>
    </HStack>
  );
}
