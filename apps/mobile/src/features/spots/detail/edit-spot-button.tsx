import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { SpotEditor } from '../../../components/spot-editor/spot-editor';
import type { PlanningLocation } from '../../../store/planning-location';
import { Button } from '../../../ui/button';

type EditSpotButtonProps = { label: string; location: PlanningLocation };

export function EditSpotButton({ label, location }: EditSpotButtonProps): ReactElement {
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="secondary"
        glyph={Pencil}
        onPress={() => setIsEditorOpen(true)}
      />
      {isEditorOpen && <SpotEditor location={location} onClose={() => setIsEditorOpen(false)} />}
    </>
  );
}
