import { sizeLabel } from '@/rules/archive/refusals';
import type { ExportedJournal } from '@/types/archive';
import { counted } from '@/utils/text';
import { Notice } from '../feedback/Notice';
import { ActionButton } from '../forms/ActionButton';
import { ButtonRow } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { HoldingTiles } from './HoldingTiles';

interface ExportResultProps {
  exported: ExportedJournal;
  onShare(): void;
  onDone(): void;
}

export function ExportResult({ exported, onShare, onDone }: ExportResultProps) {
  const { name, size, photosLeftOut, draftsLeftOut } = exported;
  return (
    <>
      <ListRow icon="archive" title={name} subtitle={sizeLabel(size)} />
      <HoldingTiles holdings={exported} />
      {photosLeftOut > 0 && (
        <Notice
          tone="warning"
          text={`${counted(photosLeftOut, 'photo is', 'photos are')} not on this device and had to be left out. For a full backup, let sync finish and export again.`}
        />
      )}
      {draftsLeftOut > 0 && (
        <Notice
          text={`${counted(draftsLeftOut, 'draft is', 'drafts are')} not in it. Only saved entries are exported.`}
        />
      )}
      <AppText kind="detail" ink="muted">
        Save it somewhere other than this device. Anyone who has the file can
        read it.
      </AppText>
      <ButtonRow>
        <ActionButton kind="quiet" text="Done" grow={1} onPress={onDone} />
        <ActionButton icon="share" text="Share" grow={1} onPress={onShare} />
      </ButtonRow>
    </>
  );
}
