import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { Page } from '@/components/layout/Page';
import { useEditorStart } from '@/hooks/editor/useEditorStart';
import { useGo } from '@/hooks/useGo';
import type { EntryForm } from '@/types/drafts';
import type { ScreenProps } from '@/types/routes';
import { EntryEditor } from './EntryEditor';

export function EntryEditorScreen({
  navigation,
  route,
}: ScreenProps<'EntryEditor'>) {
  const go = useGo();
  const { start, startNext, ...query } = useEditorStart(route.params);

  async function showSaved(form: EntryForm) {
    // A resumed edit may have no entry behind it, as after a launch.
    if (form.original && !start?.resumed) {
      navigation.goBack();
    } else {
      // One Back then leaves a meal, however many dishes were added to it.
      const how = form.original || route.params?.besideId ? 'popTo' : 'replace';
      await go('EntryDetail', { entryId: form.id }, how);
    }
  }

  if (start) {
    return (
      <EntryEditor
        key={start.form.id}
        start={start}
        onCancel={navigation.goBack}
        onSaved={showSaved}
        onAddAnother={startNext}
        onAddFromPhotos={() => navigation.replace('RollReview')}
      />
    );
  }
  return (
    <Page title={start === null ? 'Entry' : ''} onBack={navigation.goBack}>
      {start === null ? (
        <BlankState
          icon="book-open"
          title="This entry is no longer in your journal"
          message="There is nothing to edit."
        />
      ) : (
        <Pending query={query} />
      )}
    </Page>
  );
}
