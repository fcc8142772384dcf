import { PostEditorScreen } from './PostEditorScreen';
import { PostScreen } from './PostScreen';

export const FEED_SCREENS = { Post: PostScreen, PostEditor: PostEditorScreen };
