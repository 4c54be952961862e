import { palette } from './theme';

// Every screen draws its own header.
export const stackOptions = { headerShown: false, contentStyle: { backgroundColor: palette.screen } };
