import { useWindowDimensions } from 'react-native';

/** Whether the keypad and the call screens must do with smaller parts. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height < 780;
}
