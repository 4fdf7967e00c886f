import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {GatingQuiz} from '../../../features/StudyQuiz/ui';
import {BrandMark} from '../../../shared/ui';
import {WallHeader} from './WallHeader';

export function UninstallWall(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <WallHeader
        icon={<BrandMark size={40} />}
        title={t('wall.uninstall.title')}
        offer={t('wall.uninstall.offer')}
      />
      <GatingQuiz
        target={{purpose: 'uninstall'}}
        reward={t('wall.uninstall.reward')}
        finishLabel={t('wall.uninstall.open')}
      />
    </>
  );
}
