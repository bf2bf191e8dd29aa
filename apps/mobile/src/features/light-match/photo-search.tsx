import {
  computePhotoLight,
  resolvePhotoCapture,
  type PhotoCapture,
} from '@golden-hour/domain/photo';
import { useState, type ReactElement } from 'react';
import { Button, TextButton } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/scroll-content';
import { Sheet } from '../../ui/sheet';
import { CaptureFields } from './capture-fields';
import { LightMatchResults } from './light-match-results';
import { PhotoLightCard } from './photo-light-card';
import type { AnalyzedPhoto } from './use-photo-picker';

export type CorrectedPhoto = AnalyzedPhoto & { corrections: Partial<PhotoCapture> };

type PhotoSearchProps = {
  photo: CorrectedPhoto;
  onChange: (photo: CorrectedPhoto) => void;
  onPickAnother: () => void;
};

function formatQuestion({ isoDate, isoTime, location }: PhotoCapture): string {
  if (location) return 'When was it taken?';
  return isoDate && isoTime ? 'Where was it taken?' : 'When and where was it taken?';
}

/** Asks for what the photo's metadata lacks, then shows the matches. */
export function PhotoSearch({ photo, onChange, onPickAnother }: PhotoSearchProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { metadata, corrections, warmthK, thumbnailUri } = photo;
  const capture = resolvePhotoCapture(metadata, corrections);
  const light = computePhotoLight(metadata, corrections);
  const fields = (
    <CaptureFields
      capture={capture}
      onCorrect={(changes) => onChange({ ...photo, corrections: { ...corrections, ...changes } })}
    />
  );

  if (!light) {
    return (
      <ScrollContent>
        <Notice
          title={formatQuestion(capture)}
          message="The photo does not say. Phones and apps often remove this, and the sun’s position depends on it."
        />
        {fields}
        <Button label="Another photo" variant="secondary" onPress={onPickAnother} />
      </ScrollContent>
    );
  }

  const target = { ...light, warmthK, source: 'photo', body: 'sun' } as const;
  const photoCard = (
    <PhotoLightCard target={target} thumbnailUri={thumbnailUri}>
      <TextButton label="Check time and place" onPress={() => setIsSheetOpen(true)} />
      <TextButton label="Another photo" onPress={onPickAnother} />
    </PhotoLightCard>
  );
  return (
    <>
      <LightMatchResults target={target} photoCard={photoCard} />
      {isSheetOpen && (
        <Sheet title="When and where" onClose={() => setIsSheetOpen(false)}>
          <ScrollContent>{fields}</ScrollContent>
        </Sheet>
      )}
    </>
  );
}
