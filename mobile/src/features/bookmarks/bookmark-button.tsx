import Bookmark from '@lucide/icons/icons/bookmark';
import { useMessages } from '../../i18n/language-context';
import { useStoredState } from '../../storage/use-stored-state';
import { IconButton } from '../../ui/button';
import { itemMessages } from '../item/item-messages';
import { addBookmark, bookmarksStore, removeBookmark } from './bookmarks-store';

/** Takes `getNow` as a prop because the native header renders outside the services context. */
export function BookmarkButton({ itemId, getNow }: { itemId: string; getNow: () => Date }) {
  const [{ bookmarks }, setState] = useStoredState(bookmarksStore);
  const messages = useMessages(itemMessages);
  const isBookmarked = bookmarks.some((bookmark) => bookmark.itemId === itemId);

  function toggleBookmark() {
    setState((state) => ({
      bookmarks: isBookmarked
        ? removeBookmark(state.bookmarks, itemId)
        : addBookmark(state.bookmarks, itemId, getNow()),
    }));
  }

  return (
    <IconButton
      label={isBookmarked ? messages.removeBookmark : messages.addBookmark}
      icon={Bookmark}
      isFilled={isBookmarked}
      onPress={toggleBookmark}
    />
  );
}
