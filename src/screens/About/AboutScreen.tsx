import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../app.json';
import {BookAttribution, NoRulingNotice} from '../../entities/QuestionBank/ui';
import {
  AppText,
  BrandHeading,
  Card,
  ListRow,
  RowGroup,
  ScrollBody,
  Section,
  StackScreen,
} from '../../shared/ui';

const LICENCES = [
  {key: 'fonts', licence: 'SIL OFL 1.1', names: 'Heebo, Noto Serif Hebrew'},
  {key: 'icons', licence: 'Apache 2.0', names: 'Material Design Icons'},
  {
    key: 'libraries',
    licence: 'MIT',
    names:
      'React Native, React Navigation, Paper, Reanimated, Redux Toolkit, AsyncStorage, React Hook Form, i18next, Day.js, Zod',
  },
  {key: 'libraries', licence: 'Apache 2.0', names: 'Notifee'},
  {key: 'libraries', licence: 'ISC', names: 'intl-pluralrules'},
] as const;

export function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={t('about.title')}>
      <ScrollBody>
        <Card>
          <BrandHeading title={t('common.appName')} subtitle={t('about.version', {version})} />
          <AppText>{t('about.description')}</AppText>
        </Card>
        <Card flush>
          <ListRow
            icon="text-box-outline"
            title={t('about.log.title')}
            caption={t('about.log.caption')}
            onPress={() => navigation.navigate('Log')}
          />
        </Card>
        <Section title={t('about.book.title')}>
          <Card>
            <BookAttribution />
            <NoRulingNotice />
          </Card>
        </Section>
        <RowGroup title={t('about.licences')}>
          {LICENCES.map(({key, licence, names}) => (
            <ListRow key={names} title={t(`about.${key}`, {licence})} caption={names} />
          ))}
        </RowGroup>
      </ScrollBody>
    </StackScreen>
  );
}
