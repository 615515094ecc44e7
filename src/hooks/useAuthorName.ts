import {useTranslation} from 'react-i18next';
import type {Author} from '../api/community';
import {getFirstName} from '../utils/text';
import {useCurrentUser} from './useCurrentUser';

/** The name shown for an author, which is null for a former member. */
export function useAuthorName(author: Author | null): string {
  const {t} = useTranslation(['community', 'common']);
  const user = useCurrentUser();
  if (!author) {
    return t('common:formerMember');
  }
  if (author.id === user.id) {
    return t('author.you');
  }
  return author.isCoach ? getFirstName(author.name) : author.name;
}

/** The signed-in user, as the author of something that the server has not stored yet. */
export function useOwnAuthor(): Author {
  const {id, displayName, role} = useCurrentUser();
  return {id, name: displayName, isCoach: role === 'coach'};
}
