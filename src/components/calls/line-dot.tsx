export const LineDot = (): null => null;
