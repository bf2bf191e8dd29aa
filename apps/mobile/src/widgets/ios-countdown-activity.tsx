import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { Countdown } from '@golden-hour/domain/widgets';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetColors } from './widget-colors';

/** The extension passes no props when it cannot parse them. */
export type IosCountdownActivityProps = {
  colors?: WidgetColors;
  countdown?: Countdown;
  /** When the user started it, which can be before the window. */
  startedAtMs?: number;
};

/** Like the widgets, this is compiled to a string and sees nothing else of this module. */
export function renderCountdownActivity(
  props: IosCountdownActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { colors, countdown, startedAtMs } = props;
  if (!colors || !countdown || startedAtMs === undefined) {
    const symbol = <Image systemName="sun.max.fill" size={15} />;
    const banner = (
      <HStack modifiers={[padding({ all: 16 })]}>
        <Text>Open Golden Hour</Text>
      </HStack>
    );
    return { banner, compactLeading: symbol, minimal: symbol };
  }

  // The stale date is the end of the window, at which the system renders the layout again.
  const hasEnded = environment.isStale === true;
  const phaseColor = colors[countdown.phase];
  const endDate = new Date(countdown.endMs);
  const symbolName = countdown.phase === 'golden' ? 'sun.haze.fill' : 'moon.haze.fill';
  const symbol = <Image systemName={symbolName} size={15} color={phaseColor} />;

  /** A timer takes all the width that it is offered, so it needs a frame. */
  function renderTimer(size: number): ReactElement {
    const modifiers = [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      foregroundStyle(phaseColor),
      multilineTextAlignment('trailing'),
      minimumScaleFactor(0.7),
      frame({ width: size * 4, alignment: 'trailing' }),
    ];
    if (hasEnded) return <Text modifiers={modifiers}>Ended</Text>;
    return <Text timerInterval={timerInterval} modifiers={modifiers} />;
  }

  const timerInterval = { lower: new Date(startedAtMs), upper: endDate };
  const captionStyle = [font({ textStyle: 'caption' }), foregroundStyle(colors.secondaryText)];
  const summary = (
    <VStack spacing={8} modifiers={[lineLimit(1)]}>
      <HStack spacing={8}>
        <VStack alignment="leading" spacing={2}>
          <Text modifiers={[font({ textStyle: 'headline' }), foregroundStyle(colors.text)]}>
            {countdown.name}
            {hasEnded ? '' : ' ends in'}
          </Text>
          <Text modifiers={captionStyle}>{countdown.timeText}</Text>
          <Text modifiers={captionStyle}>{countdown.locationText}</Text>
        </VStack>
        <Spacer minLength={0} />
        {renderTimer(32)}
      </HStack>
      {!hasEnded && (
        <ProgressView
          timerInterval={{ lower: new Date(countdown.startMs), upper: endDate }}
          modifiers={[tint(phaseColor), labelsHidden()]}
        />
      )}
    </VStack>
  );

  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}>
        {summary}
      </VStack>
    ),
    bannerSmall: (
      <HStack spacing={8} modifiers={[padding({ all: 8 })]}>
        {symbol}
        {renderTimer(22)}
      </HStack>
    ),
    compactLeading: symbol,
    compactTrailing: renderTimer(14),
    minimal: symbol,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{summary}</VStack>,
  };
}
