import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {READER_FONT_SIZE_RANGE, readerFontSizeSet} from '../../../entities/Reading';
import {useAppDispatch, useAppSelector} from '../../../shared/store/hooks';
import {AppText, Column, defineStyles, IconAction, Row, SPACING} from '../../../shared/ui';

const FONT_SIZE_STEP = 2;

export function TextSizeBar(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useSheet();
  const size = useAppSelector(state => state.reading.fontSize);
  return (
    <Row style={styles.bar}>
      <IconAction
        icon="minus"
        color="primary"
        label={t('library.reader.smallerText')}
        disabled={size <= READER_FONT_SIZE_RANGE.min}
        onPress={() => dispatch(readerFontSizeSet(size - FONT_SIZE_STEP))}
      />
      <Column fill>
        <AppText aria-live="polite" variant="bodyMedium" color="primary" centered limitScale>
          {t('library.reader.textSizeValue', {size})}
        </AppText>
      </Column>
      <IconAction
        icon="plus"
        color="primary"
        label={t('library.reader.largerText')}
        disabled={size >= READER_FONT_SIZE_RANGE.max}
        onPress={() => dispatch(readerFontSizeSet(size + FONT_SIZE_STEP))}
      />
    </Row>
  );
}

const useSheet = defineStyles(colors => ({
  bar: {paddingHorizontal: SPACING.xs, backgroundColor: colors.primary.tint},
}));
