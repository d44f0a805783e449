import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar, Field, IconButton, ListGroup, ListRow } from '../../../components';
import { getPersonName } from '../../../utils/people';
import { yup } from '../../../utils/validation';
import MemberSheet from '../../members/components/MemberSheet';

const MAX_ATHLETE_COUNT = 200;

export const athleteListSchema = yup.array().max(MAX_ATHLETE_COUNT);

/** A field whose value is an array of athletes, each shown as a row. */
const AthleteListField = ({ control, name, label }) => {
  const { t } = useTranslation('roster');
  const { field, fieldState } = useController({ control, name });
  const [isChoosing, setIsChoosing] = useState(false);

  const removeAthlete = athlete =>
    field.onChange(field.value.filter(({ id }) => id !== athlete.id));

  return (
    <Field label={label} error={fieldState.error}>
      <ListGroup>
        <ListRow
          icon="account-plus-outline"
          title={t('chooseAthletes')}
          onPress={() => setIsChoosing(true)}
        />
        {field.value.map(athlete => (
          <ListRow
            key={athlete.id}
            leading={<Avatar person={athlete} />}
            title={getPersonName(athlete)}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                label={t('removeAthlete', { name: getPersonName(athlete) })}
                onPress={() => removeAthlete(athlete)}
              />
            }
          />
        ))}
      </ListGroup>
      {isChoosing && (
        <MemberSheet
          title={label}
          roles={['athlete']}
          isMultiple
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
};

export default AthleteListField;
