import { useController } from 'react-hook-form';
import Input from '../controls/Input';
import Field from './Field';

const TextField = ({ control, name, label, hint, style, ...inputProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error} style={style}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
};

export default TextField;
