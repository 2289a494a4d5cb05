import { ActionButton } from '../forms/ActionButton';
import { ButtonRow } from '../layout/Stack';

export function FilterButtons(props: { onReset(): void; onApply(): void }) {
  return (
    <ButtonRow>
      <ActionButton
        kind="quiet"
        text="Reset"
        grow={1}
        onPress={props.onReset}
      />
      <ActionButton text="Apply" grow={3} onPress={props.onApply} />
    </ButtonRow>
  );
}
