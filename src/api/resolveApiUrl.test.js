import resolveApiUrl from './resolveApiUrl';

test('development defaults to the local server', () => {
  expect(resolveApiUrl(undefined, { isDevelopment: true })).toBe('http://localhost:8000');
});

test.each([undefined, 'http://club.example.org'])('a release refuses API_URL=%s', apiUrl => {
  expect(() => resolveApiUrl(apiUrl, { isDevelopment: false })).toThrow('https://');
});
