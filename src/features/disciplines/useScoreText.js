import { useCallback, useState } from 'react';
import { applyScoreKey } from './scores';

/** The keypad's text and its value, which is `savedScore` until a key is pressed. */
const useScoreText = (savedScore = null) => {
  const [text, setText] = useState('');
  const pressKey = useCallback(key => setText(current => applyScoreKey(current, key)), []);
  return { text, score: text ? Number(text) : savedScore, pressKey };
};

export default useScoreText;
