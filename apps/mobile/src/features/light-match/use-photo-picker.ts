import { estimateWarmthK, readPhotoMetadata, type PhotoMetadata } from '@golden-hour/domain/photo';
import { useState } from 'react';
import {
  MAX_PHOTO_SIZE_MB,
  type PhotoPickResult,
  type PickedPhoto,
} from '../../services/photo-library';
import { useServices } from '../../services/services';

const UNREADABLE_MESSAGE =
  'That file is damaged, or is not a photo that can be read. Choose a JPEG, HEIC or DNG.';
const TOO_LARGE_MESSAGE = `That file is larger than the limit of ${MAX_PHOTO_SIZE_MB} MB.`;

export type AnalyzedPhoto = {
  metadata: PhotoMetadata;
  warmthK: number | null;
  thumbnailUri: string | null;
};

type PhotoPicker = { isBusy: boolean; errorMessage: string | null; pickPhoto: () => Promise<void> };

function analyzePhoto({ bytes, thumbnail }: PickedPhoto): AnalyzedPhoto {
  const metadata = readPhotoMetadata(bytes);
  if (thumbnail)
    return { metadata, warmthK: estimateWarmthK(thumbnail.image), thumbnailUri: thumbnail.uri };
  if (Object.values(metadata).every((value) => value === null))
    throw new Error('The photo has neither pixels nor metadata');
  return { metadata, warmthK: null, thumbnailUri: null };
}

export function usePhotoPicker(onAnalyzed: (photo: AnalyzedPhoto) => void): PhotoPicker {
  const { photoLibrary } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleResult(result: PhotoPickResult): void {
    setErrorMessage(result.status === 'tooLarge' ? TOO_LARGE_MESSAGE : null);
    if (result.status !== 'picked') return;
    try {
      onAnalyzed(analyzePhoto(result.photo));
    } catch {
      setErrorMessage(UNREADABLE_MESSAGE);
    }
  }

  async function pickPhoto(): Promise<void> {
    setIsBusy(true);
    try {
      handleResult(await photoLibrary.pickPhoto());
    } catch (error) {
      setErrorMessage(`The photo did not open. ${String(error)}`);
    }
    setIsBusy(false);
  }

  return { isBusy, errorMessage, pickPhoto };
}
