import type { ReactElement } from 'react';
import { onKeys } from './onKeys';
import { Touchable, type TouchableProps } from './Touchable';

interface RadioProps extends Omit<TouchableProps, 'disabled'> {
  checked: boolean;
  onPress: () => void;
}

/** An unstyled radio button. It handles Space, which react-native-web does only for the button role. */
export function Radio({
  checked,
  ...touchableProps
}: RadioProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      {...onKeys({ ' ': touchableProps.onPress })}
      {...touchableProps}
    />
  );
}
