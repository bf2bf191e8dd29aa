import { VERDICT_LABEL_NAMES, type RatedSubject } from '@golden-hour/domain/forecast';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScoreRing } from '../../../components/forecast/score-ring';
import type { HeroTone } from '../../../ui/colors';
import { HeroCard } from '../../../ui/hero-card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import type { SpotWindow } from './use-ranking';
import { useWindowTexts } from './use-window-texts';

const HERO_TONES: Record<RatedSubject, HeroTone> = {
  landscape: 'golden',
  portrait: 'golden',
  city: 'blue',
  milkyWay: 'night',
};

type WindowViewProps = { window: SpotWindow; subject: RatedSubject; onPress: () => void };

export function BestWindowCard({ window, subject, onPress }: WindowViewProps): ReactElement {
  const { timeText, reasonText, detailText } = useWindowTexts(window, subject);
  return (
    <HeroCard
      tone={HERO_TONES[subject]}
      overline={`Best chance · ${VERDICT_LABEL_NAMES[window.label]} · score ${window.score}`}
      headline={window.location.name}
      lines={[timeText, reasonText, detailText]}
      onPress={onPress}
    />
  );
}

export function WindowRow({ window, subject, onPress }: WindowViewProps): ReactElement {
  const { location, score, label } = window;
  const { timeText, reasonText, detailText } = useWindowTexts(window, subject);
  const labelName = VERDICT_LABEL_NAMES[label];
  const texts = [location.name, labelName, `score ${score}`, timeText, reasonText, detailText];

  return (
    <Touchable aria-label={texts.join(', ')} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <ScoreRing score={score} label={label} />
        <Column gap="none" isFlexible>
          <Row isSpread>
            <Text variant="label">
              {location.name} ·{' '}
              <Text variant="label" color={label}>
                {labelName}
              </Text>
            </Text>
            <Icon glyph={ChevronRight} size={16} />
          </Row>
          <Text>{timeText}</Text>
          <Text color="secondaryText">{reasonText}</Text>
          <Text variant="caption" color="secondaryText">
            {detailText}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
