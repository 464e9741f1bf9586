export const PauseLineRow = (): null => null;
