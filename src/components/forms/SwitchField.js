import { useController } from 'react-hook-form';
import SwitchRow from '../controls/SwitchRow';
import Card from '../display/Card';
import Field from './Field';

const SwitchField = ({ control, name, label, hint }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error}>
      <Card isFlush>
        <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
      </Card>
    </Field>
  );
};

export default SwitchField;
