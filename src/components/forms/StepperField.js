import { useController } from 'react-hook-form';
import Stepper from '../controls/Stepper';
import Card from '../display/Card';
import ListRow from '../display/ListRow';
import Field from './Field';

const StepperField = ({ control, name, label, hint, ...stepperProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error}>
      <Card isFlush>
        <ListRow
          title={label}
          subtitle={hint}
          trailing={
            <Stepper
              label={label}
              value={field.value}
              onChange={field.onChange}
              {...stepperProps}
            />
          }
        />
      </Card>
    </Field>
  );
};

export default StepperField;
