import { limitedPickers, type ModeRequest } from '@homebell/mobile/device/pickers.ts';
import { createPrompt, type PromptProps } from '@homebell/mobile/device/prompt.tsx';
import { BottomSheet, Button, corners, fonts, space, usePalette, useScheme } from '@homebell/ui';
import { useState } from 'react';

function Sheet({ request, answer }: PromptProps<ModeRequest, string>) {
  const { action } = usePalette();
  const [value, setValue] = useState(request.value);
  return (
    <BottomSheet visible title={request.title} onClose={() => answer(null)}>
      <input
        data-testid="system-picker"
        aria-label={request.title}
        type={request.mode}
        min={request.min}
        max={request.max}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={{
          padding: space.lg,
          border: 'none',
          borderRadius: corners.control,
          background: action.tint,
          color: action.strong,
          colorScheme: useScheme(),
          font: `28px ${fonts.bold}`,
        }}
      />
      <Button label="OK" disabled={!value} onPress={() => answer(value)} />
    </BottomSheet>
  );
}

const [showPicker, PickerSheet] = createPrompt(Sheet);
export { PickerSheet };

export const pickers = limitedPickers(showPicker);
