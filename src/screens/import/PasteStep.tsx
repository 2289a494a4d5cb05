import { TextField } from '@/components/forms/TextField';
import { AppText } from '@/components/ui/AppText';
import type { ImportFlow } from '@/hooks/import/useImport';
import { StepPage } from './StepPage';

const EXAMPLE =
  '1. Ramiro – get the prawns\n2. O Trevo (bifanas)\n3. Manteigaria';
const LINES = { least: 8, most: 16 };

export function PasteStep({ flow }: { flow: ImportFlow }) {
  const lines = flow.text.split('\n', LINES.most).length;
  return (
    <StepPage
      flow={flow}
      title="Paste a list"
      action={{
        text: 'Continue',
        disabled: !/\S/.test(flow.text),
        onPress: flow.readText,
      }}>
      <AppText>
        Copy the places from a note or a message, one to a line. Bullets,
        numbers, remarks and map links are all fine.
      </AppText>
      <TextField
        label="Your list"
        placeholder={EXAMPLE}
        hint="Links are read on this device, and never opened."
        multiline
        numberOfLines={Math.max(LINES.least, lines)}
        autoFocus
        autoCorrect={false}
        value={flow.text}
        onChangeText={flow.setText}
      />
    </StepPage>
  );
}
