import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { TOOLS } from '../../components/tools';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { TitleBar } from '../../ui/title-bar';

export function ToolsScreen(): ReactElement {
  return (
    <Screen header={<TitleBar title="Tools" />}>
      <ScrollContent>
        <ListSection>
          {TOOLS.map(({ title, description, glyph, href }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={description}
              glyph={glyph}
              onPress={() => router.push(href)}
            />
          ))}
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
