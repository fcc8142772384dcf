import { useAppSelector } from '../../store/hooks';

/** Empty only for the last render of a screen during sign-out. */
export function useViewerId(): string {
  return useAppSelector(state => state.session.user?.id ?? '');
}
