import { useNavigation } from '@react-navigation/native';
import { PhotoCarousel } from '@/components/entries/PhotoCarousel';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { HeroPage } from '@/components/layout/HeroPage';
import { Page } from '@/components/layout/Page';
import { ButtonRow } from '@/components/layout/Stack';
import { editReading } from '@/hooks/editor/useEditorStart';
import { useEntry, useEntryDeletion } from '@/hooks/entries/useEntry';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useGo } from '@/hooks/useGo';
import { useReadAhead } from '@/hooks/useReadAhead';
import type { ScreenProps } from '@/types/routes';
import { DirectionsButton } from '../../places/DirectionsButton';
import { EntryFacts } from './EntryFacts';
import { MoreLikeThis } from './MoreLikeThis';

interface EntryDetailProps {
  entryId: string;
  /** Left out beside the list on a tablet. */
  onBack?(): void;
  onDeleted(): void;
}

export function EntryDetail({ entryId, onBack, onDeleted }: EntryDetailProps) {
  const navigation = useNavigation();
  const go = useGo();
  const query = useEntry(entryId);
  const { remove } = useEntryDeletion();
  const uris = usePhotoUris();
  const entry = query.data;
  useReadAhead(editReading(entryId));

  if (!entry) {
    return (
      <Page title={entry === null ? 'Entry' : ''} onBack={onBack}>
        {entry === null ? (
          <BlankState
            icon="book-open"
            title="This entry is no longer in your journal"
            message="It may be waiting in Recently deleted."
            action={{
              text: 'Recently deleted',
              kind: 'outlined',
              onPress: () => go('RecentlyDeleted'),
            }}
          />
        ) : (
          <Pending query={query} />
        )}
      </Page>
    );
  }

  const photos = entry.photos.map(photo => ({
    id: photo.id,
    uri: uris.full(photo),
    previewUri: uris.thumbnail(photo),
  }));
  const hero = (height: number) => (
    <PhotoCarousel
      photos={photos}
      height={height}
      onOpen={photoId =>
        navigation.navigate('PhotoViewer', { entryId, photoId })
      }
    />
  );

  return (
    <HeroPage
      title={entry.dishName}
      heroHeight={photos.length ? 300 : 170}
      hero={hero}
      onBack={onBack}
      actions={[
        {
          icon: 'edit-2',
          label: 'Edit',
          onPress: () => go('EntryEditor', { entryId }),
        },
        {
          icon: 'trash-2',
          label: 'Delete',
          onPress: async () => (await remove(entry)) && onDeleted(),
        },
      ]}
      footer={
        <ButtonRow>
          <ActionButton
            kind="outlined"
            text="Add another dish here"
            grow={1}
            onPress={() => go('EntryEditor', { besideId: entryId })}
          />
          <DirectionsButton place={entry.place} />
        </ButtonRow>
      }>
      <EntryFacts entry={entry} />
      {photos.length > 0 && <MoreLikeThis entryId={entryId} />}
    </HeroPage>
  );
}

export function EntryDetailScreen({
  navigation,
  route,
}: ScreenProps<'EntryDetail'>) {
  const { entryId } = route.params;
  return (
    <EntryDetail
      key={entryId}
      entryId={entryId}
      onBack={navigation.goBack}
      onDeleted={navigation.goBack}
    />
  );
}
