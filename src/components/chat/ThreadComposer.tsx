import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import inputLimits from '../../api/inputLimits.json';
import {useOutbox} from '../../hooks/useOutbox';
import {messageDraftChanged} from '../../store/messageDraftsSlice';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {MessageComposer} from '../MessageComposer';

/** The only reader of the draft, so that a keystroke re-renders no message. */
export function ThreadComposer({threadId}: {threadId: string}) {
  const {t} = useTranslation('chat');
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.messageDrafts[threadId] ?? '');
  const {enqueue} = useOutbox('sendMessage');
  return (
    <MessageComposer
      label={t('composer.label')}
      value={draft}
      limit={inputLimits.MessageInput.text}
      onChangeText={text => dispatch(messageDraftChanged({threadId, text}))}
      onSend={text => enqueue({id: generateUuid(), threadId, text})}
    />
  );
}
