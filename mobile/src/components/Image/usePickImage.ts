import { MAX_IMAGE_BYTES, type ImageSource } from '@rafters/contracts/images';
import { useServices } from '../../services/servicesContext';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/slices/toastSlice';

/** Base64 takes four characters for three bytes. */
const MAX_DATA_URL_LENGTH = (MAX_IMAGE_BYTES * 4) / 3;

const FAILURE_MESSAGES = {
  denied: "Allow photo access for Rafters in your phone's settings to attach a photo.",
  unreadable: "We couldn't open that photo. Try another one.",
  oversized: `A photo can be up to ${MAX_IMAGE_BYTES / 2 ** 20} MB.`,
};

/** Returns a function that opens the photo picker. It resolves with null after a cancellation, or a failure that it shows. */
export function usePickImage(): () => Promise<ImageSource | null> {
  const { imagePicker } = useServices();
  const dispatch = useAppDispatch();

  function showFailure(failure: keyof typeof FAILURE_MESSAGES): null {
    dispatch(toastShown({ tone: 'negative', message: FAILURE_MESSAGES[failure] }));
    return null;
  }

  return async () => {
    const result = await imagePicker.pickImage();
    if (result === 'cancelled') return null;
    if (typeof result === 'string') return showFailure(result);
    return result.url.length > MAX_DATA_URL_LENGTH ? showFailure('oversized') : result;
  };
}
