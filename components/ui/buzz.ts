import {Platform, Vibration} from 'react-native';

// One buzz or three, since iOS has only one length. There, each number is a wait before a buzz.
const PATTERNS = {
  added: 40,
  refused: Platform.OS === 'ios' ? [0, 600, 600] : [0, 150, 300, 150, 300, 150],
};

export const buzz = (outcome: keyof typeof PATTERNS) => Vibration.vibrate(PATTERNS[outcome]);
