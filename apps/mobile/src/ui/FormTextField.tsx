import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
> = Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
    /** Rewrites the text on each keystroke, for example to space a card number. */
    formatText?: (text: string) => string;
  };

/** A TextField bound to react-hook-form, which also focuses it when it is the first invalid one. */
export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({ control, name, rules, formatText, ...props }: FormTextFieldProps<Values, Name>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
