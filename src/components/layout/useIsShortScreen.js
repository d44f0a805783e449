import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 740;

/** Whether a keypad and full-size content above it would not fit together. */
const useIsShortScreen = () => useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

export default useIsShortScreen;
