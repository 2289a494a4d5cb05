import { Pending } from '@/components/feedback/Pending';
import { Page } from '@/components/layout/Page';
import { usePlaceRequest } from '@/hooks/picker/usePlaceRequest';
import { PickerPage } from './PickerPage';

/** Opened through `usePlacePicker`. */
export function PlacePickerScreen() {
  const { request, opening, finish } = usePlaceRequest();
  return request && opening.data ? (
    <PickerPage request={request} start={opening.data} onFinish={finish} />
  ) : (
    <Page title={request?.title ?? ''} onBack={() => finish(null)}>
      <Pending query={opening} />
    </Page>
  );
}
