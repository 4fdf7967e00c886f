import {Children, type ReactElement, type ReactNode} from 'react';
import {Divider} from 'react-native-paper';
import {Card} from './Card';
import {Section} from './Section';

export function RowGroup({title, children}: {title?: string; children: ReactNode}): ReactElement {
  return (
    <Section title={title}>
      <Card flush>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </Section>
  );
}
