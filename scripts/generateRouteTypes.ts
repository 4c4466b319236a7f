// Writes expo-router's route types to .expo/types, as `expo start` does, for `tsc` to check against.
import { runExpo } from './expoCli';

runExpo(['customize', 'tsconfig.json']);
