import { Stack } from 'expo-router';

const OPTIONS = { headerShown: false };

/** The native header is hidden because screens render their own. */
export const ScreenStack = (props) => <Stack screenOptions={OPTIONS} {...props} />;
