import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import inputLimits from '../../../api/inputLimits.json';
import {FormTextField} from '../../../components/FormTextField';
import {useTheme} from '../../../themes/useTheme';
import {countCharacters} from '../../../utils/text';
import type {ContentFormValues} from '../contentForm';

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 24;
const MAX_HEIGHT = 320;

type FieldName = 'title' | 'summary' | 'body' | 'transcript' | 'equipment';

interface ContentTextFieldProps {
  name: FieldName;
  lineCount?: number;
}

export function ContentTextField({name, lineCount = 1}: ContentTextFieldProps) {
  const {t} = useTranslation('editor');
  const {textScale} = useTheme();
  const {control} = useFormContext<ContentFormValues>();

  function validateText(text: string): string | true {
    const count = countCharacters(text);
    if (name === 'title' && count === 0) {
      return t('fieldErrors.title');
    }
    // The server checks the equipment, which it receives as a list.
    const maxLength =
      name === 'equipment'
        ? Infinity
        : inputLimits.ContentInput[name].maxLength;
    return count <= maxLength || t('fieldErrors.tooLong', {maxLength, count});
  }

  const allowsNewlines = lineCount > 1;
  const height = lineCount * LINE_HEIGHT * textScale + VERTICAL_PADDING;
  return (
    <FormTextField
      control={control}
      name={name}
      validate={validateText}
      label={t(`fields.${name}`)}
      hint={name === 'title' ? undefined : t(`hints.${name}`)}
      // A long title wraps instead of scrolling sideways.
      multiline={allowsNewlines || name === 'title'}
      submitBehavior={allowsNewlines ? 'newline' : 'blurAndSubmit'}
      style={
        allowsNewlines && {
          minHeight: Math.min(height, MAX_HEIGHT),
          maxHeight: MAX_HEIGHT,
        }
      }
    />
  );
}
