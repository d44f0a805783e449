import { getErrorMessage } from './errors';

test('translates a feature’s code with its details', () => {
  expect(getErrorMessage({ code: 'file_too_large', details: { maxMegabytes: 20 } })).toBe(
    'The file is larger than 20 MB.',
  );
});

test.each([{ code: 'code_of_newer_server' }, new TypeError('programming error')])(
  'shows the general message for %p',
  error => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  },
);
