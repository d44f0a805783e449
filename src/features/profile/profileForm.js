import { buildMessage, buildNameSchema, yup } from '../../utils/validation';

const MAX_PHONE_LENGTH = 40;
const PHONE_PATTERN = /^\+?[\d\s()./-]*\d{2}[\d\s()./-]*$/;

const phoneSchema = yup
  .string()
  .trim()
  .max(MAX_PHONE_LENGTH)
  .matches(PHONE_PATTERN, {
    message: buildMessage('profile:edit.invalidPhone'),
    excludeEmptyString: true,
  });

export const profileSchema = yup.object({
  name: buildNameSchema(),
  phone: phoneSchema,
  emergencyContactName: buildNameSchema().notRequired(),
  emergencyContactPhone: phoneSchema.when('emergencyContactName', {
    is: Boolean,
    then: schema => schema.required(),
  }),
});

/** @param {import('../../api/generated/types').User} user */
export const toProfileValues = user => ({
  photo: user.photoUrl ? { url: user.photoUrl } : null,
  name: user.name,
  dateOfBirth: user.dateOfBirth,
  phone: user.phone,
  emergencyContactName: user.emergencyContactName,
  emergencyContactPhone: user.emergencyContactPhone,
});

/** The current photo has no `id`, so the request omits `photoId` and the photo stays. */
export const toProfileBody = ({ photo, dateOfBirth, ...values }) => ({
  ...values,
  photoId: photo && photo.id,
  dateOfBirth: dateOfBirth ?? undefined,
});
