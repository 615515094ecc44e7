import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MemberDetail} from '../../../api/coach';
import type {ContentItem} from '../../../api/content';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {QueryFallback} from '../../../components/QueryFallback';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {formatWeekRange} from '../../../utils/format';
import type {DraftRow} from '../programmeDraft';
import type {ProgrammeEditor} from '../useProgrammeEditor';
import {ProgrammeEditorRow} from './ProgrammeEditorRow';
import {SafeVideoPicker} from './SafeVideoPicker';

interface ProgrammeEditorCardProps {
  member: MemberDetail;
  editor: ProgrammeEditor;
}

export function ProgrammeEditorCard({
  member,
  editor,
}: ProgrammeEditorCardProps) {
  const {t} = useTranslation('coach');
  // While the picker is open: the row to swap, which is absent for an addition.
  const [picker, setPicker] = useState<{row?: DraftRow} | null>(null);
  const {draft} = editor;
  if (!draft) {
    return (
      <QueryFallback
        isSection
        query={editor.query}
        errorTitle={t('programme.loadError')}
      />
    );
  }

  function selectVideo(video: ContentItem): void {
    if (picker?.row) {
      editor.swapVideo(picker.row.id, video);
    } else {
      editor.addVideo(video);
    }
    setPicker(null);
  }

  function removeRow(row: DraftRow): void {
    editor.removeRow(row.id);
    setPicker(null);
  }

  return (
    <Card className="gap-2">
      <Text variant="subheading" role="heading">
        {t('programme.title', {range: formatWeekRange(draft.base.weekStart)})}
      </Text>
      {draft.rows.length === 0 && (
        <Text color="textSecondary">{t('programme.empty')}</Text>
      )}
      {draft.rows.map((row, index) => (
        <View key={row.id} className="gap-2">
          {index > 0 && <Divider />}
          <ProgrammeEditorRow
            row={row}
            number={index + 1}
            onSwap={() => setPicker({row})}
          />
        </View>
      ))}
      <Button
        isSmall
        variant="outline"
        className="mt-1"
        icon={Plus}
        label={t('programme.add')}
        onPress={() => setPicker({})}
      />
      {editor.hasChanges && (
        <Button
          isSmall
          variant="text"
          label={t('programme.undo')}
          onPress={editor.discardChanges}
        />
      )}
      {picker && (
        <SafeVideoPicker
          member={member}
          row={picker.row}
          plannedVideoIds={draft.rows.map(row => row.video.id)}
          onSelect={selectVideo}
          onRemove={removeRow}
          onClose={() => setPicker(null)}
        />
      )}
      <Sheet
        isVisible={editor.hasConflict}
        title={t('programme.conflict.title')}
        onClose={editor.acknowledgeConflict}
        footer={
          <Button
            label={t('programme.conflict.review')}
            onPress={editor.acknowledgeConflict}
          />
        }>
        <Text color="textSecondary">{t('programme.conflict.message')}</Text>
      </Sheet>
    </Card>
  );
}
