import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Field, ListGroup } from '../../../components';
import { toggleItem } from '../../../utils/arrays';
import { listAssignableRoles } from '../roles';

const RolesField = ({ control, hasLogin }) => {
  const { t } = useTranslation('members');
  const { field, fieldState } = useController({ control, name: 'roles' });
  return (
    <Field label={t('membership.roles')} error={fieldState.error}>
      <ListGroup>
        {listAssignableRoles(hasLogin).map(role => (
          <ChoiceRow
            key={role}
            role="checkbox"
            title={t(`roles.${role}`)}
            subtitle={t(`roleHints.${role}`)}
            isSelected={field.value.includes(role)}
            onPress={() => field.onChange(toggleItem(field.value, role))}
          />
        ))}
      </ListGroup>
    </Field>
  );
};

export default RolesField;
