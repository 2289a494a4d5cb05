import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { ChipWrap } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { TagToggles } from '@/components/tags/TagToggles';
import { COUNTED, type RetagTarget, useRetag } from '@/hooks/tags/useRetag';
import { useTags } from '@/hooks/tags/useTags';
import { typedTagsProblem } from '@/rules/formFields';
import { nameOffers, withTyped } from '@/rules/editor/nameOffers';
import { dotted, grouped } from '@/utils/text';
import { NameChooser } from './NameChooser';

interface RetagSheetProps extends RetagTarget {
  onClose(): void;
}

const OFFERED_TAGS = 8;

/** Adds tags to a selection and takes others off, in one go. */
export function RetagSheet(props: RetagSheetProps) {
  return (
    <Sheet
      title={`Tag ${COUNTED[props.type](props.ids.length)}`}
      onClose={props.onClose}>
      <Retagger {...props} />
    </Sheet>
  );
}

function Retagger({ onClose, ...target }: RetagSheetProps) {
  const known = useTags().data ?? [];
  const { present, choice, setChoice, removeKeys, setRemoveKeys, apply } =
    useRetag(target);
  if (!present.data) {
    return <Pending query={present} />;
  }

  const onAll = present.data.filter(tag => tag.count === target.ids.length);
  const addable = known.filter(
    ({ key }) =>
      !removeKeys.includes(key) && !onAll.some(tag => tag.key === key),
  );
  const problem = typedTagsProblem(choice.text);
  const addNames = withTyped(choice, known).names;

  function finish() {
    onClose();
    void apply(addNames);
  }

  return (
    <>
      <FieldFrame label="Add">
        <NameChooser
          label="Add a tag"
          icon="tag"
          autoCapitalize="none"
          error={problem}
          choice={choice}
          known={known}
          offers={nameOffers(choice, addable, OFFERED_TAGS)}
          onChange={setChoice}
        />
      </FieldFrame>
      {present.data.length > 0 && (
        <FieldFrame label="Take off">
          <ChipWrap>
            <TagToggles
              tags={present.data.map(tag => ({
                ...tag,
                name: dotted(tag.name, grouped(tag.count)),
              }))}
              firstFew={OFFERED_TAGS}
              selected={removeKeys}
              onChange={setRemoveKeys}
            />
          </ChipWrap>
        </FieldFrame>
      )}
      <ActionButton
        text="Apply"
        disabled={!!problem || addNames.length + removeKeys.length === 0}
        onPress={finish}
      />
    </>
  );
}
