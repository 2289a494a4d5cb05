import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { finishTip, TIP_FORM, type TipForm } from '@/rules/tips/tipForm';
import { isDroppedPin } from '@/rules/places/placeIdentity';
import { EVERY_PLACE } from '@/rules/places/listing';
import { NOT_ON_THE_MAP, notesWithLink } from '@/rules/tips/tips';
import { alsoCalled } from '@/rules/venues/venueDetails';
import { changeTip, saveTip, type TipInput } from '@/services/tips/editTip';
import { choiceAtLink } from '@/services/tips/findTip';
import { placeChoicesAtom } from '@/store/atoms/places';
import type { PlaceSuggestion } from '@/types/venues';
import { usePlaceActions } from '../places/usePlaceActions';
import { usePlaceDraft } from '../places/usePlaceDraft';
import { DISCARD_QUESTION } from '../useDiscardGuard';
import { useSameSpotQuestion } from '../places/useSameSpotQuestion';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useTipActions } from './useTips';

export type SavedTip = TipInput & { id: string };

/** A tip becomes a place if the user picks a venue or its link marks a position. Otherwise it stays a tip. */
export function useTipForm(editedId?: string, opened?: SavedTip) {
  const core = useCore();
  const navigation = useNavigation();
  const { attempt, confirm, toast } = useFeedback();
  const { wish } = usePlaceActions();
  const { pinAt } = useTipActions();
  const confirmPin = useSameSpotQuestion();
  const [original] = useState(opened);
  const saved = useRef(false);
  const form = useForm<TipForm>({
    defaultValues: {
      name: original?.name ?? '',
      link: original?.link ?? '',
      town: original?.town ?? '',
      notes: original?.notes ?? '',
      tagNames: original?.tagNames ?? [],
      tagText: '',
      venue: null,
      original: original ?? null,
    },
    resolver: yupResolver(TIP_FORM as AnyObjectSchema),
  });

  const venue = useWatch({ control: form.control, name: 'venue' });
  const setVenue = (chosen: PlaceSuggestion | null) =>
    form.setValue('venue', chosen, { shouldDirty: true });
  const dropDraft = usePlaceDraft(form, {
    kind: 'tip',
    tipId: editedId ?? null,
  });

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (saved.current || (await confirm(DISCARD_QUESTION))) {
      dropDraft();
      navigation.dispatch(data.action);
    }
  });

  async function store({ point, ...tip }: ReturnType<typeof finishTip>) {
    const choice = point ? await choiceAtLink(core, tip.name, point) : venue;
    if (original) {
      const seen = { ...original, ...form.getValues('original') };
      await changeTip(core, original.id, tip, seen);
      return (
        !choice ||
        tip.link === original.link ||
        pinAt({ ...original, ...tip }, choice)
      );
    }
    if (choice) {
      const place = isDroppedPin(choice) ? await confirmPin(choice) : choice;
      return (
        !!place &&
        wish(alsoCalled(place, tip.name), {
          notes: notesWithLink(tip),
          tagNames: tip.tagNames,
        })
      );
    }
    const tipId = await saveTip(core, tip);
    toast({
      text: `Saved under “${NOT_ON_THE_MAP}”`,
      action: {
        text: 'Open',
        onPress: () => navigation.navigate('Tip', { tipId }),
      },
    });
    return true;
  }

  const save = form.handleSubmit(values =>
    attempt('The tip could not be saved.', async () => {
      if (!saved.current && (await store(finishTip(values)))) {
        saved.current = true;
        if (!original && !venue?.saved?.entryCount) {
          core.store.set(placeChoicesAtom, { ...EVERY_PLACE, shelf: 'wish' });
        }
        navigation.goBack();
      }
    }),
  );

  return { form, venue, setVenue, save };
}
