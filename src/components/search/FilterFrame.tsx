import type { ReactNode } from 'react';
import { ActionButton } from '../forms/ActionButton';
import { FieldFrame } from '../forms/FieldFrame';
import { Segments } from '../forms/Segments';
import { ButtonRow } from '../layout/Stack';
import { Sheet } from '../modals/Sheet';

interface FilterFrameProps<Order> {
  orders: readonly { value: Order; text: string }[];
  order: Order;
  onOrder(order: Order): void;
  onReset(): void;
  onApply(): void;
  onClose(): void;
  /** The filters, which go under the order. */
  children: ReactNode;
}

/** The sheet in which a list is sorted and filtered. Apply also closes it. */
export function FilterFrame<Order extends string>(
  props: FilterFrameProps<Order>,
) {
  function apply() {
    props.onApply();
    props.onClose();
  }
  return (
    <Sheet
      title="Filter and sort"
      onClose={props.onClose}
      footer={
        <ButtonRow>
          <ActionButton
            kind="quiet"
            text="Reset"
            grow={1}
            onPress={props.onReset}
          />
          <ActionButton text="Apply" grow={3} onPress={apply} />
        </ButtonRow>
      }>
      <FieldFrame label="Sort by">
        <Segments
          label="Sort by"
          options={props.orders}
          value={props.order}
          onChange={props.onOrder}
        />
      </FieldFrame>
      {props.children}
    </Sheet>
  );
}
