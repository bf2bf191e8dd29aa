import { VERDICT_LABEL_NAMES, type Verdict } from '@golden-hour/domain/forecast';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ScoreRing } from './score-ring';

type VerdictCardProps = {
  title: string;
  verdict: Verdict;
  /** The time that was judged, unless the screen already says it. */
  timeText?: string;
};

export function VerdictCard({ title, verdict, timeText }: VerdictCardProps): ReactElement {
  const { score, label, reasons, isUncertain } = verdict;
  const labelName = VERDICT_LABEL_NAMES[label];
  const captions = [timeText, isUncertain && 'Less certain'].filter(Boolean);

  return (
    <Card>
      <Row
        gap="lg"
        accessible
        aria-label={[title, labelName, `score ${score}`, ...reasons, ...captions].join(', ')}
      >
        <ScoreRing score={score} label={label} />
        <Column gap="xs" isFlexible>
          <Text variant="heading">
            {title} ·{' '}
            <Text variant="heading" color={label}>
              {labelName}
            </Text>
          </Text>
          {captions.length > 0 && <Text variant="caption">{captions.join(' · ')}</Text>}
          {reasons.map((reason) => (
            <Text key={reason} color="secondaryText">
              {reason}
            </Text>
          ))}
        </Column>
      </Row>
    </Card>
  );
}
