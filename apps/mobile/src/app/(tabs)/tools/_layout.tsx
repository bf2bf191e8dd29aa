import type { ReactElement } from 'react';
import { AppStack } from '../../../features/shell/app-stack';

export const unstable_settings = { anchor: 'index' };

/** The searches stack inside their tab, so that their results remain while Today shows one. */
export default function ToolsLayout(): ReactElement {
  return <AppStack anchorName={unstable_settings.anchor} routePrefix="(tabs)/tools/" />;
}
