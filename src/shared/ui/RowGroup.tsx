import {Children, type ReactElement, type ReactNode} from 'react';
import {Divider} from 'react-native-paper';
import {AfterFirstPaint} from './AfterFirstPaint';
import {Card} from './Card';
import {Section} from './Section';

interface RowGroupProps {
  title?: string;
  /** How many rows can be on screen when it opens; the rest mount after the first paint. */
  visibleRowCount?: number;
  children: ReactNode;
}

export function RowGroup({title, visibleRowCount = 10, children}: RowGroupProps): ReactElement {
  const rows =
    Children.map(Children.toArray(children), (row, index) => (
      <>
        {index > 0 && <Divider />}
        {row}
      </>
    )) ?? [];
  return (
    <Section title={title}>
      <Card flush>
        {rows.slice(0, visibleRowCount)}
        <AfterFirstPaint>{rows.slice(visibleRowCount)}</AfterFirstPaint>
      </Card>
    </Section>
  );
}
