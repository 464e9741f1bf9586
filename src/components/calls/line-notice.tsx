export const LineNotice = (): null => null;
