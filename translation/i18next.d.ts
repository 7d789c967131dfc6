import 'i18next';
import type {en} from './resources/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}
