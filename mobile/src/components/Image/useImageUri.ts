import { useMemo } from 'react';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

const getApiUrl: AppThunk<string> = (_dispatch, _getState, { apiUrl }) => apiUrl;

/** Returns the URI for an image view. The server's own images are paths relative to the API's origin. */
export function useImageUri(url: string | null): string | undefined {
  const dispatch = useAppDispatch();
  const apiUrl = useMemo(() => dispatch(getApiUrl), [dispatch]);
  if (!url) return undefined;
  return url.startsWith('/') ? apiUrl + url : url;
}
