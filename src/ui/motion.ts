import { Easing } from 'react-native-reanimated';

/** The one curve for all movement. Reanimated skips it when the device asks for reduced motion. */
export const MOTION = { duration: 260, easing: Easing.out(Easing.cubic) };
