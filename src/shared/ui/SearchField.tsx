import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';
import {Icon} from './Icon';
import {IconAction} from './IconAction';
import {Row} from './Stack';
import {defineStyles, RADII, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY, useColors} from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({label, value, onChange, autoFocus}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useSheet();
  const colors = useColors();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconAction
          icon="close"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useSheet = defineStyles(colors => ({
  field: {
    paddingStart: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.md,
    backgroundColor: colors.card,
  },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    color: colors.text,
    writingDirection: 'rtl',
  },
}));
