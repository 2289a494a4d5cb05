import { FormProvider } from 'react-hook-form';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { Page } from '@/components/layout/Page';
import { Column } from '@/components/layout/Stack';
import { type SavedTip, useTipForm } from '@/hooks/tips/useTipForm';
import { useTip } from '@/hooks/tips/useTips';
import type { ScreenProps } from '@/types/routes';
import { NotesField, TagsField } from '../tags/NotesAndTagsFields';
import { TipVenues } from './TipVenues';

type Props = ScreenProps<'TipEditor'>;

export function TipEditorScreen({ navigation, route }: Props) {
  const tipId = route.params?.tipId;
  const query = useTip(tipId);
  if (tipId && query.data === undefined) {
    return (
      <Page title="Edit tip" onBack={navigation.goBack}>
        <Pending query={query} />
      </Page>
    );
  }
  const { tip, tags = [] } = query.data ?? {};
  return (
    <TipEditor
      navigation={navigation}
      tipId={tipId}
      tip={tip && { ...tip, tagNames: tags.map(tag => tag.name) }}
    />
  );
}

function TipEditor({
  navigation,
  tipId,
  tip,
}: Pick<Props, 'navigation'> & { tipId?: string; tip?: SavedTip }) {
  const { form, venue, setVenue, save } = useTipForm(tipId, tip);
  const isNew = !tipId;
  const { isDirty, isSubmitting } = form.formState;
  const forgetVenue = () => setVenue(null);
  return (
    <Page
      title={isNew ? 'Save a place to try' : 'Edit tip'}
      onBack={navigation.goBack}
      footer={<ActionButton text="Save" busy={isSubmitting} onPress={save} />}>
      <FormProvider {...form}>
        <Column gap="md">
          <FormTextField
            name="name"
            label={isNew ? 'Name or link' : 'Name'}
            placeholder={isNew ? 'A name, a link, or both' : undefined}
            autoFocus={isNew}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() => form.setFocus('town')}
            onChangeText={forgetVenue}
          />
          <FormTextField
            name="town"
            label="Town"
            placeholder="Optional"
            autoCapitalize="words"
            onChangeText={forgetVenue}
          />
          {isNew ? (
            <TipVenues chosen={venue} onChoose={setVenue} />
          ) : (
            <FormTextField
              name="link"
              label="Link"
              placeholder="Optional"
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
          <NotesField placeholder="Who told you about it, and what to order" />
          <TagsField />
          {isNew && !isDirty && (
            <ActionButton
              kind="text"
              icon="clipboard"
              text="Paste a list"
              onPress={() => navigation.replace('Import', { paste: true })}
            />
          )}
        </Column>
      </FormProvider>
    </Page>
  );
}
