import type { RootStackParamList } from './types';

declare global {
  namespace ReactNavigation {
    /** Types the result of `useNavigation()`. */
    interface RootParamList extends RootStackParamList {}
  }
}
