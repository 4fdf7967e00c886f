import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {BrandMark} from './BrandMark';
import {Column, Row} from './Stack';

export function BrandHeading({title, subtitle}: {title: string; subtitle: string}): ReactElement {
  return (
    <Row>
      <BrandMark size={48} />
      <Column fill>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
    </Row>
  );
}
