import { PickerField } from '../../../components';
import { getPersonName } from '../../../utils/people';
import MemberSheet from './MemberSheet';

const formatPeople = value => [value].flat().map(getPersonName).join(', ');

/** A form field on `MemberSheet`. Its value is a person or null, or an array with `isMultiple`. */
const MemberField = ({ roles, excludedIds, isMultiple, ...props }) => (
  <PickerField
    icon="account-search-outline"
    formatValue={formatPeople}
    renderPicker={picker => (
      <MemberSheet
        title={props.label}
        roles={roles}
        excludedIds={excludedIds}
        isMultiple={isMultiple}
        {...picker}
      />
    )}
    {...props}
  />
);

export default MemberField;
