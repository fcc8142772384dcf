import { getErrorMessage } from '../services/apiFailure';
import { useAppDispatch } from './hooks';
import { toastShown } from './slices/toastSlice';

type ShowResult = (mutation: PromiseLike<{ error?: unknown }>, successMessage?: string) => Promise<boolean>;

/** For a mutation that has no form to show its error in. The returned function resolves with whether it succeeded. */
export function useResultToast(): ShowResult {
  const dispatch = useAppDispatch();
  return async (mutation, successMessage) => {
    const errorMessage = getErrorMessage((await mutation).error);
    if (errorMessage) dispatch(toastShown({ tone: 'negative', message: errorMessage }));
    else if (successMessage) dispatch(toastShown({ tone: 'positive', message: successMessage }));
    return !errorMessage;
  };
}
