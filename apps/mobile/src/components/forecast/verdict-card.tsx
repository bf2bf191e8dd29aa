import { VERDICT_LABEL_NAMES, type Verdict } from '@golden-hour/domain/forecast';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ScoreRing } from './score-ring';

function ReasonRow({ reason, isBenefit }: { reason: string; isBenefit: boolean }): ReactElement {
  return (
    <Row>
      <Icon glyph={isBenefit ? Plus : Minus} color={isBenefit ? 'go' : 'skip'} size={16} />
      <Text color="secondaryText">{reason}</Text>
    </Row>
  );
}

type VerdictCardProps = {
  title: string;
  verdict: Verdict;
  /** The time that was judged, unless the screen already says it. */
  timeText?: string;
};

export function VerdictCard({ title, verdict, timeText }: VerdictCardProps): ReactElement {
  const { score, label, reasons, benefits, isUncertain } = verdict;
  const labelName = VERDICT_LABEL_NAMES[label];
  const captions = [timeText, isUncertain && 'Less certain'].filter(Boolean);

  return (
    <Card>
      <Column
        gap="sm"
        accessible
        aria-label={[title, labelName, `score ${score}`, ...reasons, ...captions].join(', ')}
      >
        <Row gap="md">
          <ScoreRing score={score} label={label} />
          <Column gap="none" isFlexible>
            <Text variant="heading">
              {title} ·{' '}
              <Text variant="heading" color={label}>
                {labelName}
              </Text>
            </Text>
            {captions.length > 0 && <Text variant="caption">{captions.join(' · ')}</Text>}
          </Column>
        </Row>
        <Column gap="none">
          {reasons.map((reason) => (
            <ReasonRow key={reason} reason={reason} isBenefit={benefits.includes(reason)} />
          ))}
        </Column>
      </Column>
    </Card>
  );
}
