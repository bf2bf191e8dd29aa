import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';

type MessageScreenProps = ComponentProps<typeof EmptyState> & {
  /** The technical error message, for a support request. */
  cause?: string;
};

/** Replaces the whole app when it cannot continue. */
export function MessageScreen({ cause, ...emptyStateProps }: MessageScreenProps): ReactElement {
  return (
    <Screen header={<Text variant="title">Golden Hour</Text>}>
      <ScrollContent>
        <EmptyState {...emptyStateProps} />
        <Text selectable variant="caption" color="secondaryText" isCentered>
          {cause}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
