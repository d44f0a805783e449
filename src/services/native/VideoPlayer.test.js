import { fireEvent, render, screen } from '@testing-library/react-native';
import VideoPlayer from './VideoPlayer';

jest.mock('react-native-video', () => 'Video');

test.each([
  ['loadStart', {}, true],
  ['load', {}, false],
  ['buffer', { isBuffering: true }, true],
  ['buffer', { isBuffering: false }, false],
])('the %s event %j reports isBuffering=%s', (eventName, payload, expected) => {
  const onBufferingChange = jest.fn();
  render(<VideoPlayer url="https://example.org/live.m3u8" onBufferingChange={onBufferingChange} />);

  fireEvent(screen.root, eventName, payload);

  expect(onBufferingChange).toHaveBeenCalledWith(expected);
});
