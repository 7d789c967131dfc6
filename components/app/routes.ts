import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LoadEntry} from '../../models/entities';

export type Routes = {
  Home: undefined;
  Import: undefined;
  LoadEntry: undefined;
  LogsLeft: undefined;
  InputResults: undefined;
  EditEntry: {entry: LoadEntry};
  Recap: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
