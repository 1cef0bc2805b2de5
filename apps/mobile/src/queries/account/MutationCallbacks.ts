/** Unlike the options of `mutate`, these also run after the calling component has unmounted. */
export interface MutationCallbacks {
  onSuccess?: () => void;
  onError?: (error: Error) => void;
}
