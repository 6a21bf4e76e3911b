import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

/** A field of a form. `name` compiles only if the form has a `Value` at that path. */
export interface Bound<Form extends FieldValues, Value> {
  readonly control: Control<Form, unknown, unknown>;
  readonly name: FieldPathByValue<NoInfer<Form>, Value>;
}

interface Fault {
  readonly message?: string;
}

interface Field<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** A value of several parts may have one for each. */
  readonly error?: Fault & { readonly [Part in keyof Value & string]?: Fault };
}

export function useField<Form extends FieldValues, Value>({
  control,
  name,
}: Bound<Form, Value>): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error as Field<Value>['error'],
  };
}
