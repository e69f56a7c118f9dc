// The browser's date or time field; the phones' picker draws nothing on the web.
import { useState, type ReactNode } from 'react';
import { useTheme } from '../theme/useTheme';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const { colours, fontSizes, radii, spacing, touchTarget, typefaces } = useTheme();
  // Saving takes a moment, and a field that was set back meanwhile would lose the next digit.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type={mode}
      required
      aria-label={label}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setTyped(undefined)}
      style={{
        boxSizing: 'border-box',
        minHeight: touchTarget,
        padding: `0 ${spacing.md}px`,
        border: `1px solid ${colours.outline}`,
        borderRadius: radii.md,
        background: colours.surface,
        color: colours.tones.violet.ink,
        fontFamily: typefaces.readingBold,
        fontSize: fontSizes.body,
      }}
    />
  );
}
