import { USER } from '../../../test/fixtures/session';
import { profileSchema, toProfileBody, toProfileValues } from './profileForm';

const buildValues = overrides =>
  toProfileValues({
    ...USER,
    phone: '',
    emergencyContactName: '',
    emergencyContactPhone: '',
    ...overrides,
  });

test.each(['', '+49 (0)30 123-456', '06.12.34.56.78', '030/123456'])(
  'accepts the phone "%s"',
  phone => {
    expect(profileSchema.isValidSync(buildValues({ phone }))).toBe(true);
  },
);

test.each(['call me', '+', '12+34'])('refuses the phone "%s"', phone => {
  expect(profileSchema.isValidSync(buildValues({ phone }))).toBe(false);
});

test('an emergency contact needs a phone number', () => {
  expect(profileSchema.isValidSync(buildValues({ emergencyContactName: 'Paolo' }))).toBe(false);
});

test.each([
  ['an unchanged', { url: 'https://example.org/photo' }, undefined],
  ['a new', { id: 'upload-1', url: 'https://example.org/photo' }, 'upload-1'],
  ['a removed', null, null],
])('sets photoId for %s photo', (_, photo, expected) => {
  expect(toProfileBody({ ...buildValues(), photo }).photoId).toBe(expected);
});

test('omits an unknown birth date', () => {
  expect(toProfileBody(buildValues({ dateOfBirth: null })).dateOfBirth).toBeUndefined();
});
