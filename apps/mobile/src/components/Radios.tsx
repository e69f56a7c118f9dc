// The controls of one choice among a few, in whatever look their group gives them.
import type { ReactNode } from 'react';
import { Tappable, type TappableProps } from './Tappable';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface Props<Value> extends ChoiceProps<Value>, Pick<TappableProps, 'style'> {
  children: (label: string, isOn: boolean) => ReactNode;
}

export function Radios<Value>(props: Props<Value>): ReactNode {
  return props.options.map(({ label, value }) => (
    <Tappable
      key={label}
      role="radio"
      aria-label={label}
      aria-checked={value === props.value}
      onPress={() => props.onChange(value)}
      style={props.style}
    >
      {props.children(label, value === props.value)}
    </Tappable>
  ));
}
