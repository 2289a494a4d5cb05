import { useMemo } from 'react';
import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { EntryForm, OpenForm } from '@/types/drafts';
import { keepUnchanged } from '@/utils/keepUnchanged';

/** The form as services see it. A field that showed an error is checked again once they change it. */
export function useOpenFormOf(form: UseFormReturn<EntryForm>): OpenForm {
  const { getValues, setValue, getFieldState } = form;
  return useMemo(
    () => ({
      read: () => getValues(),
      change(changes) {
        for (const [key, value] of Object.entries(changes)) {
          const name = key as keyof EntryForm;
          const current = getValues(name);
          if (keepUnchanged(current, value) !== current) {
            setValue(name, value, {
              shouldValidate: getFieldState(name).invalid,
            });
          }
        }
      },
    }),
    [getValues, setValue, getFieldState],
  );
}

export const useOpenForm = () => useOpenFormOf(useFormContext<EntryForm>());
