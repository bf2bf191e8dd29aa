import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Notice } from '../../../ui/notice';
import { ProgressBar } from '../../../ui/progress-bar';
import { Screen } from '../../../ui/screen';
import { ScrollContent } from '../../../ui/scroll-content';
import { decodeFileParam, encodeFileParam } from './file-links';
import { formatFailure } from './import-messages';
import { ImportSummary } from './import-summary';
import { useSpotImport } from './use-spot-import';

type FileImportProps = { uri: string; onCancel: () => void; onChooseFile: () => void };

function FileImport({ uri, onCancel, onChooseFile }: FileImportProps): ReactElement {
  const state = useSpotImport(uri);
  if (state.status === 'running') {
    return (
      <Card title="Importing…" detail={`${Math.round(state.fraction * 100)}%`}>
        <ProgressBar label="Import progress" fraction={state.fraction} />
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </Card>
    );
  }
  return (
    <>
      {state.status === 'imported' ? (
        <ImportSummary result={state} onUndone={onCancel} />
      ) : (
        <EmptyState glyph={FileX} title="Nothing was added" message={formatFailure(state)} />
      )}
      <Button label="Choose another file" variant="secondary" onPress={onChooseFile} />
    </>
  );
}

/** The `file` parameter comes from the document picker, or from another app. */
export function ImportScreen(): ReactElement {
  const { files } = useServices();
  const { file } = useLocalSearchParams<{ file?: string }>();
  const [noticeText, setNoticeText] = useState<string | null>(null);

  function clearFile(message: string | null): void {
    router.setParams({ file: undefined });
    setNoticeText(message);
  }

  async function chooseFile(): Promise<void> {
    clearFile(null);
    try {
      const uri = await files.pickFile();
      if (uri !== null) router.setParams({ file: encodeFileParam(uri) });
    } catch (error) {
      setNoticeText(`The file could not be chosen.\n${String(error)}`);
    }
  }

  return (
    <Screen title="Import spots">
      <ScrollContent>
        {file ? (
          <FileImport
            key={file}
            uri={decodeFileParam(file)}
            onCancel={() => clearFile('The import was cancelled. Nothing was added.')}
            onChooseFile={chooseFile}
          />
        ) : (
          <>
            {noticeText !== null && <Notice message={noticeText} />}
            <EmptyState
              glyph={Download}
              title="GPX, KML or KMZ"
              message="Bring in your places from Garmin, Google Earth, OsmAnd, Organic Maps and others. Points that you have saved already are not added twice."
            >
              <Button label="Choose a file" onPress={chooseFile} />
            </EmptyState>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
