import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { nightVisionSetting } from '../store/schema';
import { useSetting } from '../store/store-hooks';
import { ListSection } from '../ui/list-section';
import { SwitchRow } from '../ui/switch-row';

export function NightVisionSwitch(): ReactElement {
  const [isOn, setIsOn] = useSetting(nightVisionSetting);
  return (
    <ListSection>
      <SwitchRow
        glyph={Eye}
        title="Night vision"
        subtitle="Turns the whole app red"
        isOn={isOn}
        onChange={setIsOn}
      />
    </ListSection>
  );
}
