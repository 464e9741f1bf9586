export const MuteUnattendedRow = (): null => null;
