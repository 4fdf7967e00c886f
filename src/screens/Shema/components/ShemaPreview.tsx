import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ThemeProvider} from 'react-native-paper';
import {ShemaVerse} from '../../../features/ShemaReminder/ui';
import {ActionButton, AppText, Card, Column, Section, THEMES} from '../../../shared/ui';

export function ShemaPreview(): ReactElement {
  const {t} = useTranslation();
  const [playCount, setPlayCount] = useState(0);
  return (
    <Section title={t('shema.preview')}>
      <ThemeProvider theme={THEMES.wall}>
        <Card>
          <Column>
            <ShemaVerse key={playCount} />
            <AppText variant="caption" color="textSecondary" centered>
              {t('shema.caption')}
            </AppText>
          </Column>
        </Card>
      </ThemeProvider>
      <ActionButton
        kind="ghost"
        icon="refresh"
        label={t('shema.replay')}
        onPress={() => setPlayCount(playCount + 1)}
      />
    </Section>
  );
}
